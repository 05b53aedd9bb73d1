import type {ReactElement} from 'react';
import {createThemedStyles, useTheme} from '../../contexts/ThemeContext';
import type {Currency} from '../../domain/money/currencies';
import {radius, shadows, spacing} from '../../styles/layout';
import {Circle} from '../ui/Circle';
import {fitFontSize} from '../ui/fitFontSize';
import {Icon} from '../ui/Icon';
import {RowLayout} from '../ui/RowLayout';
import {Text} from '../ui/Text';
import {Touchable} from '../ui/Touchable';

interface CurrencyRowProps {
  currency: Currency;
  isSelected: boolean;
  onPress(): void;
}

export function CurrencyRow({
  currency: {code, name, symbol},
  isSelected,
  onPress,
}: CurrencyRowProps): ReactElement {
  const styles = useStyles();
  const {colors} = useTheme();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      label={`${name}, ${code}`}
      haptic="selection"
      onPress={onPress}
      style={[styles.row, isSelected && styles.selectedRow]}>
      <RowLayout
        title={name}
        leading={
          <Circle size={36} color={colors.accentTint}>
            <Text
              variant="section"
              color="accent"
              allowFontScaling={false}
              style={{fontSize: fitFontSize(symbol, 30, 16)}}>
              {symbol}
            </Text>
          </Circle>
        }>
        <Text variant="secondary" color="secondaryText" isCompact>
          {code}
        </Text>
        {isSelected && <Icon name="check" color="accent" />}
      </RowLayout>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {
    marginBottom: spacing.sm,
    borderRadius: radius.control,
    borderWidth: 1.5,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  selectedRow: {borderColor: colors.brand},
}));
