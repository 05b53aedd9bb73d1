import type {ReactElement} from 'react';
import Animated, {useDerivedValue} from 'react-native-reanimated';
import {useAmountFormat} from '../../contexts/FormatContext';
import {createThemedStyles} from '../../contexts/ThemeContext';
import {formatPreciseAmount} from '../../domain/money/formatAmount';
import type {LiveBalanceValues} from '../../hooks/useLiveBalance';
import {maxFontScale, typography} from '../../styles/typography';

/** Today's earnings with two smaller extra decimals, so that any wage ticks. */
export function EarnedFigure({
  live: {balance},
}: {
  live: LiveBalanceValues;
}): ReactElement {
  const styles = useStyles();
  const format = useAmountFormat();
  const text = useDerivedValue(() =>
    formatPreciseAmount(balance.get().earnedMinor, format),
  );
  const mainText = useDerivedValue(() => text.get().main);
  const extraText = useDerivedValue(() => text.get().extra);
  return (
    <Animated.Text
      testID="earned-amount"
      maxFontSizeMultiplier={maxFontScale.compact}
      style={styles.main}>
      {mainText}
      <Animated.Text style={styles.extra}>{extraText}</Animated.Text>
    </Animated.Text>
  );
}

const useStyles = createThemedStyles(colors => ({
  main: {
    ...typography.bodyMedium,
    color: colors.onPrimary,
    fontVariant: ['tabular-nums'],
  },
  extra: {color: colors.headerLabel, fontSize: typography.caption.fontSize},
}));
