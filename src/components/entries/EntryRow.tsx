import {memo, type ReactElement, useEffect, useRef} from 'react';
import Swipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import {useAmountFormat, useRegion} from '../../contexts/FormatContext';
import {createThemedStyles} from '../../contexts/ThemeContext';
import {formatTime} from '../../domain/dates/formatDate';
import type {Category} from '../../domain/entries/category';
import {
  type Entry,
  getEntryDateTime,
  getSignedAmount,
} from '../../domain/entries/entry';
import {formatSignedAmount} from '../../domain/money/formatAmount';
import {radius, shadows} from '../../styles/layout';
import {CategoryIcon} from '../categories/CategoryIcon';
import {RowAmount} from '../ui/RowAmount';
import {RowLayout} from '../ui/RowLayout';
import {Touchable} from '../ui/Touchable';
import {SwipeAction} from './SwipeAction';

const ACCESSIBILITY_ACTIONS = [
  {name: 'edit', label: 'Edit'},
  {name: 'delete', label: 'Delete'},
];

/** Leaves the screen's left edge to the navigator's back swipe. */
const SWIPE_HIT_SLOP = {left: -30};

export interface EntryActions {
  onEditEntry(entry: Entry): void;
  onDeleteEntry(entry: Entry): void;
}

interface EntryRowProps extends EntryActions {
  entry: Entry;
  category: Category;
  /** Makes the note, if there is one, the title instead of the category's name. */
  prefersNoteTitle?: boolean;
  /** Lets the list close the row that was open before. */
  onSwipeStart?(row: SwipeableMethods | null): void;
}

/** A tap edits. A swipe to the right offers Edit, and one to the left Delete. */
export const EntryRow = memo(function EntryRowContent({
  entry,
  category,
  prefersNoteTitle = false,
  onEditEntry,
  onDeleteEntry,
  onSwipeStart,
}: EntryRowProps): ReactElement {
  const styles = useStyles();
  const format = useAmountFormat();
  const {uses24HourClock} = useRegion();
  const swipeable = useRef<SwipeableMethods>(null);
  // A virtualised list reuses a row for another entry.
  useEffect(() => swipeable.current?.reset(), [entry.id]);

  const amountMinor = getSignedAmount(entry);
  const time = formatTime(getEntryDateTime(entry).msOfDay, uses24HourClock);
  const description = entry.note === '' ? time : `${time} · ${entry.note}`;
  const hasNoteTitle = prefersNoteTitle && entry.note !== '';

  function runAction(action: (entry: Entry) => void): void {
    swipeable.current?.close();
    action(entry);
  }

  return (
    <Swipeable
      ref={swipeable}
      hitSlop={SWIPE_HIT_SLOP}
      onSwipeableOpenStartDrag={() => onSwipeStart?.(swipeable.current)}
      overshootLeft={false}
      overshootRight={false}
      containerStyle={styles.container}
      renderLeftActions={(_progress, rowOffsetX) => (
        <SwipeAction
          kind="edit"
          rowOffsetX={rowOffsetX}
          onPress={() => runAction(onEditEntry)}
        />
      )}
      renderRightActions={(_progress, rowOffsetX) => (
        <SwipeAction
          kind="delete"
          rowOffsetX={rowOffsetX}
          onPress={() => runAction(onDeleteEntry)}
        />
      )}>
      <Touchable
        label={`${category.name}, ${formatSignedAmount(amountMinor, format)}, ${description}`}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={({nativeEvent}) =>
          runAction(
            nativeEvent.actionName === 'delete' ? onDeleteEntry : onEditEntry,
          )
        }
        onPress={() => runAction(onEditEntry)}
        style={styles.row}
        pressedStyle={styles.pressedRow}>
        <RowLayout
          leading={<CategoryIcon category={category} />}
          title={hasNoteTitle ? entry.note : category.name}
          description={hasNoteTitle ? time : description}
          isSingleLine>
          <RowAmount amountMinor={amountMinor} />
        </RowLayout>
      </Touchable>
    </Swipeable>
  );
});

const useStyles = createThemedStyles(colors => ({
  // Lets the row keep its shadow and slide across the screen's gutter.
  container: {overflow: 'visible'},
  row: {
    borderRadius: radius.control,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  pressedRow: {backgroundColor: colors.muted},
}));
