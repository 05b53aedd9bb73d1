import type {ReactElement} from 'react';
import {useTheme} from '../../contexts/ThemeContext';
import type {ColorName} from '../../styles/colors';
import {Circle} from './Circle';
import {Icon, type IconName} from './Icon';

export const TONES = {
  accent: {background: 'accentTint', foreground: 'accent'},
  positive: {background: 'positiveTint', foreground: 'positive'},
  negative: {background: 'negativeTint', foreground: 'negative'},
  warning: {background: 'warningTint', foreground: 'warning'},
  neutral: {background: 'muted', foreground: 'secondaryText'},
  badge: {background: 'badge', foreground: 'badgeText'},
  header: {background: 'headerControl', foreground: 'onPrimary'},
} as const satisfies Record<string, Record<string, ColorName>>;

export type Tone = keyof typeof TONES;

interface IconCircleProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconCircle({
  icon,
  tone = 'accent',
  size = 36,
}: IconCircleProps): ReactElement {
  const {colors} = useTheme();
  const {background, foreground} = TONES[tone];
  return (
    <Circle size={size} color={colors[background]}>
      <Icon name={icon} size={Math.round(size * 0.48)} color={foreground} />
    </Circle>
  );
}
