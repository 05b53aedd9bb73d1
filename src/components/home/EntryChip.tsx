import {
  Ionicons,
  type IoniconsIconName,
} from '@react-native-vector-icons/ionicons/static';
import {type ReactElement, useEffect} from 'react';
import {StyleSheet} from 'react-native';
import Animated, {useSharedValue, withSpring} from 'react-native-reanimated';
import {useAmountFormat} from '../../contexts/FormatContext';
import {useTheme} from '../../contexts/ThemeContext';
import {formatSignedAmount} from '../../domain/money/formatAmount';
import {radius, spacing} from '../../styles/layout';
import {TONES} from '../../styles/tones';
import {Text} from '../ui/Text';
import {Touchable} from '../ui/Touchable';

interface EntryChipProps {
  icon: IoniconsIconName;
  name: string;
  /** Signed. Without it the chip is a neutral link. */
  amountMinor?: number;
  /** Scales the chip in when it mounts. */
  isNew?: boolean;
  onPress(): void;
}

export function EntryChip({
  icon,
  name,
  amountMinor,
  isNew = false,
  onPress,
}: EntryChipProps): ReactElement {
  const {colors} = useTheme();
  const format = useAmountFormat();
  const scale = useSharedValue(isNew ? 0.3 : 1);
  useEffect(
    () => scale.set(withSpring(1, {duration: 500, dampingRatio: 0.7})),
    [scale],
  );

  const amountText =
    amountMinor === undefined
      ? undefined
      : formatSignedAmount(amountMinor, format);
  const signTone = (amountMinor ?? 0) > 0 ? 'positive' : 'negative';
  const {background, foreground} = TONES[amountText ? signTone : 'accent'];

  return (
    <Animated.View style={[styles.wrapper, {transform: [{scale}]}]}>
      <Touchable
        label={amountText ? `${name}, ${amountText}` : name}
        hitSlop={spacing.xs}
        onPress={onPress}
        style={[styles.chip, {backgroundColor: colors[background]}]}>
        <Ionicons
          aria-hidden
          name={icon}
          size={15}
          color={colors[foreground]}
        />
        <Text
          variant="secondary"
          color={foreground}
          isCompact
          numberOfLines={1}
          style={styles.name}>
          {name}
        </Text>
        {amountText !== undefined && (
          <Text variant="labelStrong" color={foreground} isCompact>
            {amountText}
          </Text>
        )}
      </Touchable>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  wrapper: {maxWidth: '100%'},
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    minHeight: 36,
    paddingHorizontal: 10,
    borderRadius: radius.control,
  },
  name: {flexShrink: 1},
});
