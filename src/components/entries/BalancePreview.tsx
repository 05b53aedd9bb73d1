import type {ReactElement} from 'react';
import {View} from 'react-native';
import {useRegion} from '../../contexts/FormatContext';
import {createThemedStyles} from '../../contexts/ThemeContext';
import {
  describeRecovery,
  type EarningStatus,
} from '../../domain/balance/balanceStatus';
import {calculateBarFraction} from '../../domain/balance/barScale';
import {
  calculateLiveBalance,
  type LiveDay,
} from '../../domain/balance/liveBalance';
import {radius, spacing} from '../../styles/layout';
import {SIGN_COLORS} from '../../styles/tones';
import {AmountText} from '../ui/AmountText';
import {Text} from '../ui/Text';

interface BalancePreviewProps {
  dayBefore: LiveDay;
  dayAfter: LiveDay;
  /** False until the user has typed an amount above 0. */
  hasAmount: boolean;
  status: EarningStatus;
  msOfDay: number;
}

/** A small bar with today's balance before an entry, faded, and after it. */
export function BalancePreview({
  dayBefore,
  dayAfter,
  hasAmount,
  status,
  msOfDay,
}: BalancePreviewProps): ReactElement {
  const styles = useStyles();
  const {uses24HourClock} = useRegion();
  const before = calculateLiveBalance(dayBefore, msOfDay);
  const after = calculateLiveBalance(dayAfter, msOfDay);
  const scaleMinor = Math.max(before.scaleMinor, after.scaleMinor);
  const outcomes = {
    negative: describeRecovery(dayAfter, status, uses24HourClock),
    positive: before.sign === 'positive' ? 'Still green' : 'Turns green',
    zero: '',
  };

  return (
    <>
      <View style={styles.track}>
        {[before, after].map((balance, index) => {
          const fraction = calculateBarFraction(
            balance.balanceMinor,
            scaleMinor,
          );
          return (
            <View
              key={index}
              style={[
                styles.fill,
                fraction < 0 ? styles.negativeFill : styles.positiveFill,
                balance === before && styles.fadedFill,
                {width: `${Math.abs(fraction) * 100}%`},
              ]}
            />
          );
        })}
      </View>
      <View style={styles.texts}>
        <Text variant="caption" color="secondaryText" isCompact>
          {hasAmount ? 'After this' : 'Balance now'}{' '}
          <AmountText
            variant="captionStrong"
            amountMinor={after.balanceMinor}
            isSigned
            numberOfLines={0}
          />
        </Text>
        {hasAmount && (
          <Text
            variant="captionStrong"
            color={SIGN_COLORS[after.sign]}
            isCompact>
            {outcomes[after.sign]}
          </Text>
        )}
      </View>
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  track: {
    height: 10,
    overflow: 'hidden',
    borderRadius: radius.round,
    backgroundColor: colors.muted,
  },
  fill: {position: 'absolute', height: '100%'},
  positiveFill: {left: 0, backgroundColor: colors.chartPositive},
  negativeFill: {right: 0, backgroundColor: colors.chartNegative},
  fadedFill: {opacity: 0.3},
  texts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
}));
