import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {createThemedStyles} from '../../contexts/ThemeContext';
import {GUTTER, MIN_TOUCH_SIZE, spacing} from '../../styles/layout';
import {IconButton} from './IconButton';
import {Text} from './Text';

export interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  onBack?(): void;
  /** Buttons at the right edge. */
  actions?: ReactNode;
  /** Shown on the indigo ground, under the title. */
  headerContent?: ReactNode;
}

export function ScreenHeader({
  title,
  subtitle,
  onBack,
  actions,
  headerContent,
}: ScreenHeaderProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.header, {paddingTop: insets.top + spacing.sm}]}>
      <View style={styles.titleRow}>
        {onBack && (
          <IconButton
            icon="chevron-left"
            label="Back"
            tone="header"
            onPress={onBack}
          />
        )}
        <View style={styles.titles}>
          <Text
            variant="title"
            color="onPrimary"
            role="heading"
            numberOfLines={2}>
            {title}
          </Text>
          {subtitle !== undefined && (
            <Text variant="secondary" color="headerSecondaryText" isCompact>
              {subtitle}
            </Text>
          )}
        </View>
        <View style={styles.actions}>{actions}</View>
      </View>
      {headerContent}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  header: {
    gap: spacing.md,
    paddingHorizontal: GUTTER,
    paddingBottom: spacing.xl,
    backgroundColor: colors.header,
  },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: MIN_TOUCH_SIZE,
  },
  titles: {flex: 1},
  actions: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    marginRight: -2,
  },
}));
