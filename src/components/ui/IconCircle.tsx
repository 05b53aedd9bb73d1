import type {ReactElement} from 'react';
import {useTheme} from '../../contexts/ThemeContext';
import {type Tone, TONES} from '../../styles/tones';
import {Circle} from './Circle';
import {Icon, type IconName} from './Icon';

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
