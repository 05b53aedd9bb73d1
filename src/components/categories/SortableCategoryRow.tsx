import type {ReactElement} from 'react';
import {View} from 'react-native';
import Sortable from 'react-native-sortables';
import {createThemedStyles} from '../../contexts/ThemeContext';
import type {Category} from '../../domain/entries/category';
import {radius, shadows} from '../../styles/layout';
import {Icon} from '../ui/Icon';
import {RowLayout} from '../ui/RowLayout';
import {Touchable} from '../ui/Touchable';
import {CategoryIcon} from './CategoryIcon';

const HANDLE_SIZE = 56;
const MOVE_UP_ACTION = {name: 'moveUp', label: 'Move up'};
const MOVE_DOWN_ACTION = {name: 'moveDown', label: 'Move down'};

interface SortableCategoryRowProps {
  category: Category;
  isFirst: boolean;
  isLast: boolean;
  onEdit(): void;
  /** VoiceOver's alternative to dragging. */
  onMove(indexOffset: -1 | 1): void;
}

export function SortableCategoryRow({
  category,
  isFirst,
  isLast,
  onEdit,
  onMove,
}: SortableCategoryRowProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <Touchable
        label={`Edit ${category.name}`}
        accessibilityActions={[
          ...(isFirst ? [] : [MOVE_UP_ACTION]),
          ...(isLast ? [] : [MOVE_DOWN_ACTION]),
        ]}
        onAccessibilityAction={({nativeEvent}) =>
          onMove(nativeEvent.actionName === MOVE_UP_ACTION.name ? -1 : 1)
        }
        onPress={onEdit}
        style={styles.button}>
        <RowLayout
          leading={<CategoryIcon category={category} />}
          title={category.name}
        />
      </Touchable>
      <Sortable.Handle style={styles.handle}>
        <Icon name="menu" color="secondaryText" />
      </Sortable.Handle>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.control,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  button: {flex: 1},
  handle: {
    width: HANDLE_SIZE,
    height: HANDLE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
