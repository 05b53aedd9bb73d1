import {Ionicons} from '@react-native-vector-icons/ionicons/static';
import type {ReactElement} from 'react';
import {useTheme} from '../../contexts/ThemeContext';
import type {Category} from '../../domain/entries/category';
import {applyOpacity, lightenColor} from '../../styles/colorMath';
import {Circle} from '../ui/Circle';

interface CategoryIconProps {
  category: Pick<Category, 'icon' | 'color'>;
  size?: number;
}

export function CategoryIcon({
  category,
  size = 36,
}: CategoryIconProps): ReactElement {
  const {isDark} = useTheme();
  return (
    <Circle
      size={size}
      color={applyOpacity(category.color, isDark ? 0.2 : 0.15)}>
      <Ionicons
        aria-hidden
        name={category.icon}
        size={Math.round(size * 0.5)}
        color={isDark ? lightenColor(category.color, 0.35) : category.color}
      />
    </Circle>
  );
}
