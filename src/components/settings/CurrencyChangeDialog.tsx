import type {ReactElement} from 'react';
import {View} from 'react-native';
import {useRegion} from '../../contexts/FormatContext';
import {createThemedStyles} from '../../contexts/ThemeContext';
import {createAmountFormat} from '../../domain/money/amountFormat';
import type {Currency} from '../../domain/money/currencies';
import {formatAmount} from '../../domain/money/formatAmount';
import {radius, spacing} from '../../styles/layout';
import {Dialog} from '../ui/Dialog';
import {FittedText} from '../ui/FittedText';
import {Icon} from '../ui/Icon';
import {Notice, SAVE_FAILURE_MESSAGE} from '../ui/Notice';
import {Text} from '../ui/Text';

const EXAMPLE_MINOR_DIGITS = 3;
const DECIMAL_EXAMPLE_MINOR = 12_500;
const WHOLE_EXAMPLE_MINOR = 500_000;

interface CurrencyChangeDialogProps {
  currency: Currency;
  nextCurrency: Currency;
  isBusy: boolean;
  hasFailed: boolean;
  onConfirm(): void;
  onDismiss(): void;
}

export function CurrencyChangeDialog({
  currency,
  nextCurrency,
  isBusy,
  hasFailed,
  onConfirm,
  onDismiss,
}: CurrencyChangeDialogProps): ReactElement {
  const styles = useStyles();
  const region = useRegion();

  function formatExample(exampleCurrency: Currency): string {
    return formatAmount(
      currency.minorDigits === 0 ? WHOLE_EXAMPLE_MINOR : DECIMAL_EXAMPLE_MINOR,
      createAmountFormat(exampleCurrency, EXAMPLE_MINOR_DIGITS, region),
    );
  }

  const exampleText = formatExample(currency);
  const nextExampleText = formatExample(nextCurrency);
  return (
    <Dialog
      title={`Change to ${nextCurrency.name}?`}
      message="All your amounts keep their numbers and get the new label. Nothing is converted."
      action={{
        label: `Change to ${nextCurrency.code}`,
        isBusy,
        onPress: onConfirm,
      }}
      onDismiss={onDismiss}>
      <View
        accessible
        role="group"
        aria-label={`For example, ${exampleText} becomes ${nextExampleText}`}
        style={styles.example}>
        <View style={styles.amount}>
          <FittedText variant="title" color="secondaryText" align="center">
            {exampleText}
          </FittedText>
        </View>
        <Icon name="arrow-right" color="secondaryText" />
        <View style={styles.amount}>
          <FittedText variant="title" color="accent" align="center">
            {nextExampleText}
          </FittedText>
        </View>
      </View>
      {nextCurrency.minorDigits < currency.minorDigits && (
        <Text variant="secondary" color="secondaryText" align="center">
          {nextCurrency.code} is shown rounded. Your exact amounts are kept.
        </Text>
      )}
      {hasFailed && <Notice tone="negative" message={SAVE_FAILURE_MESSAGE} />}
    </Dialog>
  );
}

const useStyles = createThemedStyles(colors => ({
  example: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.lg,
    borderRadius: radius.control,
    backgroundColor: colors.muted,
  },
  amount: {flex: 1},
}));
