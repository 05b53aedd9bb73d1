import type {ReactElement} from 'react';
import {useWindowDimensions, View} from 'react-native';
import {useAmountFormat} from '../../contexts/FormatContext';
import {createThemedStyles} from '../../contexts/ThemeContext';
import type {AmountKey} from '../../domain/money/amountKeypad';
import {radius, SHORT_SCREEN_HEIGHT, spacing} from '../../styles/layout';
import {Icon} from '../ui/Icon';
import {Text} from '../ui/Text';
import {Touchable} from '../ui/Touchable';

const DIGIT_ROWS: AmountKey[][] = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
];

const KEY_LABELS: Partial<Record<AmountKey, string>> = {
  separator: 'Decimal separator',
  backspace: 'Backspace',
};

export function Keypad({
  onKeyPress,
}: {
  onKeyPress(key: AmountKey): void;
}): ReactElement {
  const styles = useStyles();
  const {decimalSeparator, minorDigits} = useAmountFormat();
  const keyHeight =
    useWindowDimensions().height < SHORT_SCREEN_HEIGHT ? 48 : 56;
  const lastRow: AmountKey[] = [
    minorDigits === 0 ? '000' : 'separator',
    '0',
    'backspace',
  ];

  return (
    <View style={styles.keypad}>
      {[...DIGIT_ROWS, lastRow].map(keys => (
        <View key={keys[0]} style={styles.row}>
          {keys.map(key => (
            <Touchable
              key={key}
              label={KEY_LABELS[key] ?? key}
              isRepeatable
              onPress={() => onKeyPress(key)}
              style={[styles.key, {height: keyHeight}]}
              pressedStyle={styles.pressedKey}>
              {key === 'backspace' ? (
                <Icon name="delete" size={24} />
              ) : (
                <Text variant="key">
                  {key === 'separator' ? decimalSeparator : key}
                </Text>
              )}
            </Touchable>
          ))}
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  keypad: {gap: spacing.sm},
  row: {flexDirection: 'row', gap: spacing.sm},
  key: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    backgroundColor: colors.muted,
  },
  pressedKey: {backgroundColor: colors.accentTint, transform: [{scale: 0.97}]},
}));
