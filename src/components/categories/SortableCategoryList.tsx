import type {ComponentRef, ReactElement} from 'react';
import {AccessibilityInfo, type ScrollView} from 'react-native';
import type {AnimatedRef} from 'react-native-reanimated';
import Sortable from 'react-native-sortables';
import {useServices} from '../../contexts/ServicesContext';
import type {Category} from '../../domain/entries/category';
import {spacing} from '../../styles/layout';
import {SortableCategoryRow} from './SortableCategoryRow';

interface SortableCategoryListProps {
  categories: Category[];
  /** Scrolled when a dragged row nears its edge. */
  scrollViewRef: AnimatedRef<ComponentRef<typeof ScrollView>>;
  onEdit(category: Category): void;
  onReorder(orderedIds: string[]): void;
}

export function SortableCategoryList({
  categories,
  scrollViewRef,
  onEdit,
  onReorder,
}: SortableCategoryListProps): ReactElement {
  const {haptics} = useServices();

  function moveCategory({id, name}: Category, toIndex: number): void {
    const orderedIds = categories
      .map(category => category.id)
      .filter(otherId => otherId !== id);
    orderedIds.splice(toIndex, 0, id);
    onReorder(orderedIds);
    AccessibilityInfo.announceForAccessibility(
      `${name}, ${toIndex + 1} of ${categories.length}`,
    );
  }

  return (
    <Sortable.Grid
      data={categories}
      keyExtractor={category => category.id}
      renderItem={({item, index}) => (
        <SortableCategoryRow
          category={item}
          isFirst={index === 0}
          isLast={index === categories.length - 1}
          onEdit={() => onEdit(item)}
          onMove={indexOffset => moveCategory(item, index + indexOffset)}
        />
      )}
      rowGap={spacing.sm}
      customHandle
      dragActivationDelay={0}
      enableActiveItemSnap={false}
      overDrag="vertical"
      activeItemScale={1.03}
      inactiveItemOpacity={0.7}
      itemEntering={null}
      itemExiting={null}
      scrollableRef={scrollViewRef}
      onDragStart={() => haptics.playHaptic('press')}
      onOrderChange={() => haptics.playHaptic('selection')}
      onDragEnd={({fromIndex, toIndex, indexToKey}) => {
        if (fromIndex !== toIndex) {
          onReorder(indexToKey);
        }
      }}
    />
  );
}
