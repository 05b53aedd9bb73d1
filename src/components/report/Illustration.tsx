import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import Svg from 'react-native-svg';
import {createThemedStyles} from '../../contexts/ThemeContext';
import {radius, spacing} from '../../styles/layout';
import {Text} from '../ui/Text';

/** Frames a decorative drawing of 276 by 72 units, and marks it as an example. */
export function Illustration({children}: {children: ReactNode}): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.frame}>
      <Text variant="overline" color="headerLabel" isCompact>
        Example
      </Text>
      <View style={styles.drawing}>
        <Svg viewBox="0 0 276 72" width="100%" height="100%">
          {children}
        </Svg>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  frame: {
    alignSelf: 'stretch',
    gap: spacing.sm,
    padding: spacing.lg,
    paddingTop: spacing.md,
    borderRadius: radius.control,
    backgroundColor: colors.headerCard,
  },
  drawing: {aspectRatio: 276 / 72},
}));
