import {
  Feather,
  type FeatherIconName,
} from '@react-native-vector-icons/feather/static';
import type {ReactElement} from 'react';
import {useTheme} from '../../contexts/ThemeContext';
import type {ColorName} from '../../styles/colors';

export type IconName = FeatherIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the control around it carries the accessibility label. */
export function Icon({
  name,
  size = 20,
  color = 'text',
}: IconProps): ReactElement {
  const {colors} = useTheme();
  return <Feather name={name} size={size} color={colors[color]} aria-hidden />;
}
