import type {ReactElement} from 'react';
import {View} from 'react-native';
import {useAmountFormat} from '../../contexts/FormatContext';
import {createThemedStyles, useTheme} from '../../contexts/ThemeContext';
import {formatDate} from '../../domain/dates/formatDate';
import type {LocalDate} from '../../domain/dates/localDate';
import {formatAmount} from '../../domain/money/formatAmount';
import {formatPercent} from '../../domain/money/formatNumber';
import type {MonthOutlook} from '../../domain/reports/monthOutlook';
import {Card} from '../ui/Card';
import {ProgressBar} from '../ui/ProgressBar';
import {Text} from '../ui/Text';

interface MonthSpendingCardProps {
  outlook: MonthOutlook;
  today: LocalDate;
}

export function MonthSpendingCard({
  outlook,
  today,
}: MonthSpendingCardProps): ReactElement {
  const styles = useStyles();
  const {colors} = useTheme();
  const format = useAmountFormat();
  const {spentRatio, elapsedRatio} = outlook;
  // Clamped, so that the label stays inside the card at both ends of the month.
  const labelPercent = Math.max(5, Math.min(95, elapsedRatio * 100));
  const spentText = formatAmount(outlook.spentMinor, format);

  return (
    <Card
      title={`${formatDate(today, 'month')} spending`}
      accessory={
        <Text variant="section">{formatPercent(spentRatio, format)}</Text>
      }>
      <View>
        <Text
          aria-hidden
          variant="caption"
          color="secondaryText"
          align="center"
          isCompact
          style={[styles.label, {left: `${labelPercent}%`}]}>
          Today
        </Text>
        <ProgressBar
          label="Share of this month’s income spent"
          ratio={spentRatio ?? 0}
          color={(spentRatio ?? 0) > 1 ? colors.chartNegative : colors.brand}
          height={12}
        />
        <View style={[styles.marker, {left: `${elapsedRatio * 100}%`}]} />
      </View>
      <Text variant="secondary" color="secondaryText">
        {spentRatio === null
          ? `${spentText} spent, with no income this month`
          : `${spentText} of this month’s ${formatAmount(outlook.monthIncomeMinor, format)} income`}
      </Text>
    </Card>
  );
}

const useStyles = createThemedStyles(colors => ({
  label: {width: 48, marginLeft: -24, marginBottom: 5},
  marker: {
    position: 'absolute',
    bottom: -4,
    width: 2,
    height: 20,
    marginLeft: -1,
    borderRadius: 1,
    backgroundColor: colors.text,
  },
}));
