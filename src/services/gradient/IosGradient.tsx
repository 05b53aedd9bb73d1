import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import LinearGradient from 'react-native-linear-gradient';
import type {GradientProps} from './gradient';

const LEFT = {x: 0, y: 0.5};
const RIGHT = {x: 1, y: 0.5};

export function IosGradient({
  startColor,
  endColor,
}: GradientProps): ReactElement {
  return (
    <LinearGradient
      colors={[startColor, endColor]}
      start={LEFT}
      end={RIGHT}
      style={StyleSheet.absoluteFill}
    />
  );
}
