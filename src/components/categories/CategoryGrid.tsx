import type {ReactElement} from 'react';
import {View} from 'react-native';
import {createThemedStyles} from '../../contexts/ThemeContext';
import type {Category} from '../../domain/entries/category';
import {radius, spacing} from '../../styles/layout';
import {Icon} from '../ui/Icon';
import {Text} from '../ui/Text';
import {Touchable} from '../ui/Touchable';
import {CategoryIcon} from './CategoryIcon';

/** A longer word would break in the middle in a four-column grid. */
const MAX_NARROW_WORD_LENGTH = 11;

interface CategoryGridProps {
  categories: readonly Category[];
  /** Lays the categories out as one row of five small tiles. */
  isSingleRow?: boolean;
  onSelect(category: Category): void;
  /** Adds a New tile at the end. */
  onAdd?(): void;
}

function getColumnCount(categories: readonly Category[]): number {
  const words = categories.flatMap(category => category.name.split(' '));
  return words.some(word => word.length > MAX_NARROW_WORD_LENGTH) ? 3 : 4;
}

export function CategoryGrid({
  categories,
  isSingleRow = false,
  onSelect,
  onAdd,
}: CategoryGridProps): ReactElement {
  const styles = useStyles();
  const iconSize = isSingleRow ? 48 : 56;
  const columnCount = isSingleRow ? 5 : getColumnCount(categories);
  const tileProps = {
    style: [styles.tile, {width: `${100 / columnCount}%`}],
    pressedStyle: styles.pressedTile,
  } as const;

  return (
    <View style={styles.grid}>
      {categories.map(category => (
        <Touchable
          key={category.id}
          label={category.name}
          onPress={() => onSelect(category)}
          {...tileProps}>
          <CategoryIcon category={category} size={iconSize} />
          <Text
            variant="captionMedium"
            align="center"
            isCompact
            numberOfLines={isSingleRow ? 1 : 2}>
            {category.name}
          </Text>
        </Touchable>
      ))}
      {onAdd && (
        <Touchable label="New category" onPress={onAdd} {...tileProps}>
          <View style={[styles.addCircle, {width: iconSize, height: iconSize}]}>
            <Icon name="plus" size={24} color="accent" />
          </View>
          <Text variant="captionMedium" color="accent" isCompact>
            New
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.xl,
    marginHorizontal: -spacing.xs,
  },
  tile: {alignItems: 'center', gap: 6, paddingHorizontal: 2},
  pressedTile: {opacity: 0.7, transform: [{scale: 0.94}]},
  addCircle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.accent,
  },
}));
