import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {createThemedStyles} from '../../contexts/ThemeContext';
import {radius, spacing} from '../../styles/layout';

interface HeaderCardProps {
  children: ReactNode;
  /** Shown under a divider, typically a StatRow. */
  footer?: ReactNode;
}

/** The deep indigo card in a screen's header. */
export function HeaderCard({children, footer}: HeaderCardProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.card}>
      {children}
      {footer !== undefined && <View style={styles.footer}>{footer}</View>}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.headerCardBorder,
    backgroundColor: colors.headerCard,
  },
  footer: {
    marginTop: spacing.sm,
    paddingTop: 10,
    borderTopWidth: 1,
    borderTopColor: colors.headerCardBorder,
  },
}));
