import type {ReactElement, ReactNode} from 'react';
import {useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {createThemedStyles} from '../../contexts/ThemeContext';
import {useIsKeyboardVisible} from '../../hooks/useIsKeyboardVisible';
import {
  GUTTER,
  MIN_TOUCH_SIZE,
  radius,
  SHORT_SCREEN_HEIGHT,
  spacing,
} from '../../styles/layout';
import type {IconName} from '../ui/Icon';
import {IconCircle} from '../ui/IconCircle';
import {Text} from '../ui/Text';

const STEP_NUMBERS = [1, 2] as const;

interface WelcomeHeaderProps {
  stepNumber: (typeof STEP_NUMBERS)[number];
  icon: IconName;
  title: string;
  message?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  children?: ReactNode;
}

/** Drops its icon and message when the keyboard needs the room. */
export function WelcomeHeader({
  stepNumber,
  icon,
  title,
  message,
  leading,
  trailing,
  children,
}: WelcomeHeaderProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useIsKeyboardVisible();
  const isScreenShort = useWindowDimensions().height < SHORT_SCREEN_HEIGHT;

  return (
    <View style={[styles.header, {paddingTop: insets.top + spacing.xs}]}>
      <View style={styles.topRow}>
        <View style={styles.leading}>{leading}</View>
        <View
          accessible
          role="img"
          aria-label={`Step ${stepNumber} of ${STEP_NUMBERS.length}`}
          style={styles.dots}>
          {STEP_NUMBERS.map(dotNumber => (
            <View
              key={dotNumber}
              style={[
                styles.dot,
                dotNumber === stepNumber && styles.currentDot,
              ]}
            />
          ))}
        </View>
        <View style={styles.trailing}>{trailing}</View>
      </View>
      <View style={styles.intro}>
        {!isKeyboardVisible && !isScreenShort && (
          <IconCircle icon={icon} tone="header" size={64} />
        )}
        <Text variant="title" color="onPrimary" align="center" role="heading">
          {title}
        </Text>
        {!isKeyboardVisible && message !== undefined && (
          <Text
            variant="secondary"
            color="headerSecondaryText"
            align="center"
            isCompact>
            {message}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  header: {
    paddingHorizontal: GUTTER,
    paddingBottom: spacing.lg,
    backgroundColor: colors.header,
  },
  topRow: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: MIN_TOUCH_SIZE,
  },
  leading: {flex: 1, alignItems: 'flex-start'},
  trailing: {flex: 1, alignItems: 'flex-end'},
  dots: {flexDirection: 'row', gap: 6},
  dot: {
    width: 8,
    height: 8,
    borderRadius: radius.round,
    backgroundColor: colors.onPrimary,
    opacity: 0.35,
  },
  currentDot: {width: 24, opacity: 1},
  intro: {
    alignItems: 'center',
    gap: spacing.sm,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
  },
}));
