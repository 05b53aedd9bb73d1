import {type ReactElement, type ReactNode, useState} from 'react';
import type {LocalDate} from '../../domain/dates/localDate';
import {hasDaysBefore} from '../../domain/recurring/periods';
import type {RecurringItem} from '../../domain/recurring/recurringItem';
import type {ButtonProps} from '../ui/Button';
import {type Loadable, LoadableView} from '../ui/LoadableView';
import {ScrollBody} from '../ui/ScrollBody';
import {StateMessage, type StateMessageProps} from '../ui/StateMessage';
import {DeleteItemDialog} from './DeleteItemDialog';
import {RecurringItemCard} from './RecurringItemCard';

/** What a container gives the Income Sources and Fixed Costs screens. */
export interface RecurringListProps<Item> {
  items: Loadable<Item[]>;
  today: LocalDate;
  onAdd(): void;
  onEdit(item: Item): void;
  onPause(item: Item): void;
  onResume(item: Item): void;
  onCancelChange(item: Item): void;
  onDelete(item: Item, keepsPastDays: boolean): void;
}

interface RecurringItemListProps<Item> extends RecurringListProps<Item> {
  /** The empty state's button. */
  addAction: ButtonProps;
  emptyState: Pick<StateMessageProps, 'icon' | 'title' | 'message'>;
  renderIcon(item: Item): ReactNode;
  describeItem(item: Item): string;
}

export function RecurringItemList<Item extends RecurringItem>(
  props: RecurringItemListProps<Item>,
): ReactElement {
  const {today, addAction, emptyState, renderIcon, describeItem} = props;
  const [itemToDelete, setItemToDelete] = useState<Item | null>(null);

  return (
    <ScrollBody>
      <LoadableView loadable={props.items} skeleton="rows">
        {items => (
          <>
            {items.map(item => (
              <RecurringItemCard
                key={item.id}
                item={item}
                today={today}
                icon={renderIcon(item)}
                detail={describeItem(item)}
                onPause={() => props.onPause(item)}
                onResume={() => props.onResume(item)}
                onCancelChange={() => props.onCancelChange(item)}
                onEdit={() => props.onEdit(item)}
                onDelete={() => setItemToDelete(item)}
              />
            ))}
            {items.length === 0 && (
              <StateMessage {...emptyState} action={addAction} />
            )}
          </>
        )}
      </LoadableView>
      {itemToDelete && (
        <DeleteItemDialog
          name={itemToDelete.name}
          hasPastDays={hasDaysBefore(itemToDelete.periods, today)}
          onDelete={keepsPastDays => {
            setItemToDelete(null);
            props.onDelete(itemToDelete, keepsPastDays);
          }}
          onDismiss={() => setItemToDelete(null)}
        />
      )}
    </ScrollBody>
  );
}
