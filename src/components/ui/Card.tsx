import type {ReactElement, ReactNode} from 'react';
import {type StyleProp, View, type ViewStyle} from 'react-native';
import {createThemedStyles} from '../../contexts/ThemeContext';
import {radius, shadows, spacing} from '../../styles/layout';
import {SectionHeader} from './SectionHeader';

interface CardProps {
  title?: string;
  /** Shown to the right of title. */
  accessory?: ReactNode;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Card({
  title,
  accessory,
  style,
  children,
}: CardProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.card, style]}>
      {title !== undefined && (
        <SectionHeader title={title} accessory={accessory} />
      )}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
}));
