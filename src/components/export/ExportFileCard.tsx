import type {ReactElement} from 'react';
import {View} from 'react-native';
import {createThemedStyles} from '../../contexts/ThemeContext';
import {formatEntryCount} from '../../domain/formatCount';
import type {EntryTotals} from '../../domain/reports/ledgerAggregate';
import {spacing} from '../../styles/layout';
import {Card} from '../ui/Card';
import {FittedText} from '../ui/FittedText';
import {IconCircle} from '../ui/IconCircle';
import {Text} from '../ui/Text';
import {TotalRow} from '../ui/TotalRow';

interface ExportFileCardProps {
  fileName: string;
  totals: EntryTotals;
}

export function ExportFileCard({
  fileName,
  totals,
}: ExportFileCardProps): ReactElement {
  const styles = useStyles();
  return (
    <Card>
      <View style={styles.file}>
        <IconCircle icon="file-text" size={56} />
        <View style={styles.fileTexts}>
          <FittedText variant="figure">
            {formatEntryCount(totals.entryCount)}
          </FittedText>
          <Text variant="secondary" color="secondaryText">
            {fileName}
          </Text>
        </View>
      </View>
      <TotalRow label="Expenses" amountMinor={totals.expenseMinor} />
      <TotalRow label="Extra income" amountMinor={totals.extraIncomeMinor} />
    </Card>
  );
}

const useStyles = createThemedStyles(colors => ({
  file: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingBottom: spacing.lg,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  fileTexts: {flex: 1},
}));
