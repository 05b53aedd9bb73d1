import type {ReactElement} from 'react';
import {View} from 'react-native';
import {useAmountFormat} from '../../contexts/FormatContext';
import {createThemedStyles, useTheme} from '../../contexts/ThemeContext';
import {formatAmount} from '../../domain/money/formatAmount';
import type {AmountCandidate} from '../../domain/receipts/findAmountCandidates';
import {CONTROL_HEIGHT, radius, spacing} from '../../styles/layout';
import {AmountText} from '../ui/AmountText';
import {Circle} from '../ui/Circle';
import {Icon} from '../ui/Icon';
import {Text} from '../ui/Text';
import {Touchable} from '../ui/Touchable';

interface CandidateRowProps {
  candidate: AmountCandidate;
  isPreselected?: boolean;
  onSelectAmount(amountMinor: number): void;
}

export function CandidateRow({
  candidate,
  isPreselected = false,
  onSelectAmount,
}: CandidateRowProps): ReactElement {
  const styles = useStyles();
  const {colors} = useTheme();
  const format = useAmountFormat();
  const {amountMinor} = candidate;
  const label = candidate.label || 'No label';
  return (
    <Touchable
      role="radio"
      label={`${label}, ${formatAmount(amountMinor, format)}`}
      aria-checked={isPreselected}
      accessibilityHint="Fills in this amount"
      haptic="selection"
      onPress={() => onSelectAmount(amountMinor)}
      style={[styles.row, isPreselected && styles.preselectedRow]}>
      {isPreselected ? (
        <>
          <View style={styles.texts}>
            <Text variant="label" color="accent" numberOfLines={1}>
              {label}
            </Text>
            <AmountText variant="figure" amountMinor={amountMinor} isFitted />
          </View>
          <Circle size={28} color={colors.primary}>
            <Icon name="check" size={16} color="onPrimary" />
          </Circle>
        </>
      ) : (
        <>
          <Text
            variant="label"
            color="secondaryText"
            numberOfLines={1}
            style={styles.texts}>
            {label}
          </Text>
          <AmountText variant="bodyMedium" amountMinor={amountMinor} />
        </>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.border,
  },
  preselectedRow: {
    borderWidth: 1.5,
    borderColor: colors.brand,
    backgroundColor: colors.accentTint,
  },
  texts: {flex: 1},
}));
