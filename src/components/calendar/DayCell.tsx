import type {ReactElement} from 'react';
import {View} from 'react-native';
import {useAmountFormat} from '../../contexts/FormatContext';
import {createThemedStyles, useTheme} from '../../contexts/ThemeContext';
import {describeDay} from '../../domain/calendar/describeDays';
import {getDayOfMonth} from '../../domain/dates/localDate';
import {formatCompactAmount} from '../../domain/money/formatNumber';
import {type DaySummary, isDayTracked} from '../../domain/reports/daySummary';
import type {DayShade} from '../../styles/dayShades';
import type {Theme} from '../../styles/theme';
import {typography} from '../../styles/typography';
import {Circle} from '../ui/Circle';
import {FittedText} from '../ui/FittedText';
import {Icon} from '../ui/Icon';
import {Text} from '../ui/Text';
import {Touchable} from '../ui/Touchable';

const TILE_RADIUS = 10;
const RING_OFFSET = 3.5;

interface DayCellProps {
  day: DaySummary;
  isToday: boolean;
  /** Undefined outside select mode. */
  isSelected?: boolean;
  onPress(): void;
}

function getDayShade(day: DaySummary, {colors, dayShades}: Theme): DayShade {
  if (!isDayTracked(day)) {
    return {background: colors.surface, text: colors.secondaryText};
  }
  if (day.sign === 'zero' || day.shadeLevel === null) {
    return {background: colors.border, text: colors.text};
  }
  return dayShades[day.sign][day.shadeLevel];
}

export function DayCell({
  day,
  isToday,
  isSelected,
  onPress,
}: DayCellProps): ReactElement {
  const styles = useStyles();
  const theme = useTheme();
  const format = useAmountFormat();
  const isSelecting = isSelected !== undefined;
  const isTracked = isDayTracked(day);
  const isBlank = !isTracked && day.entryCount === 0;
  const shade = isSelected
    ? {background: theme.colors.primary, text: theme.colors.onPrimary}
    : getDayShade(day, theme);

  function renderDetail(): ReactElement | null {
    if (isSelected) {
      return <Icon name="check" size={15} color="onPrimary" />;
    }
    if (!isTracked) {
      return isBlank ? null : <Circle size={6} color={theme.colors.accent} />;
    }
    return (
      <FittedText
        variant="caption"
        align="center"
        style={[styles.balance, {color: shade.text}]}>
        {formatCompactAmount(day.balanceMinor, format)}
      </FittedText>
    );
  }

  return (
    <Touchable
      role={isSelecting ? 'checkbox' : 'button'}
      aria-checked={isSelected}
      label={describeDay(day, format)}
      haptic={isSelecting ? 'selection' : 'press'}
      // A blank day in the past opens, so that an entry can be added to it.
      disabled={isBlank && (isSelecting || day.status === 'future')}
      hitSlop={2}
      onPress={onPress}
      style={[styles.tile, {backgroundColor: shade.background}]}
      pressedStyle={styles.pressedTile}>
      {isToday && <View style={styles.todayRing} />}
      <Text
        variant={isTracked ? 'labelStrong' : 'secondary'}
        align="center"
        isCompact
        style={{color: shade.text}}>
        {getDayOfMonth(day.date)}
      </Text>
      <View style={styles.detail}>{renderDetail()}</View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  tile: {
    flexGrow: 1,
    justifyContent: 'center',
    minHeight: 50,
    paddingHorizontal: 3,
    borderRadius: TILE_RADIUS,
  },
  pressedTile: {opacity: 0.7, transform: [{scale: 0.94}]},
  todayRing: {
    position: 'absolute',
    inset: -RING_OFFSET,
    borderRadius: TILE_RADIUS + RING_OFFSET,
    borderWidth: 2,
    borderColor: colors.accent,
    pointerEvents: 'none',
  },
  balance: {letterSpacing: -0.2},
  detail: {
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: typography.caption.lineHeight,
  },
}));
