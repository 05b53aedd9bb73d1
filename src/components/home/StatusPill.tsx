import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTheme} from '../../contexts/ThemeContext';
import {applyOpacity} from '../../styles/colorMath';
import {radius, spacing} from '../../styles/layout';
import {Icon} from '../ui/Icon';
import {Text} from '../ui/Text';

const APPEARANCES = {
  earning: {icon: 'trending-up', color: 'headerPositive'},
  recovery: {icon: 'clock', color: 'headerNegative'},
  idle: {icon: 'moon', color: 'headerLabel'},
} as const;

interface StatusPillProps {
  kind: keyof typeof APPEARANCES;
  text: string;
}

export function StatusPill({kind, text}: StatusPillProps): ReactElement {
  const {colors} = useTheme();
  const {icon, color} = APPEARANCES[kind];
  return (
    <View
      style={[
        styles.pill,
        {backgroundColor: applyOpacity(colors[color], 0.13)},
      ]}>
      <Icon name={icon} size={13} color={color} />
      <Text variant="captionStrong" color={color} isCompact style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs + 1,
    borderRadius: radius.round,
  },
  text: {fontSize: 13},
});
