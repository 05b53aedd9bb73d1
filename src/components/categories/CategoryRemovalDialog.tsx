import type {ReactElement} from 'react';
import type {Category} from '../../domain/entries/category';
import type {RemovalErrorCode} from '../../domain/entries/categoryRules';
import {Dialog} from '../ui/Dialog';

export type RemovalDialogKind = 'archive' | 'delete' | RemovalErrorCode;

const USAGE_MESSAGES = {
  usedByEntry: 'You have entries in this category.',
  usedByFixedCost: 'A fixed cost uses this category.',
  usedByDeletedFixedCost:
    'The past days of a deleted fixed cost use this category.',
  usedByUndo: 'You can still undo a change to an entry in this category.',
};

interface CategoryRemovalDialogProps {
  kind: RemovalDialogKind;
  category: Category;
  onArchive(): void;
  onDelete(): void;
  onDismiss(): void;
}

/** Confirms archiving or deleting a category, or says why that is refused. */
export function CategoryRemovalDialog({
  kind,
  category: {name, type, archived},
  onArchive,
  onDelete,
  onDismiss,
}: CategoryRemovalDialogProps): ReactElement {
  switch (kind) {
    case 'archive':
      return (
        <Dialog
          title={`Archive ${name}?`}
          message="An archived category isn’t offered for new entries. Its history stays, and you can restore it any time."
          action={{label: 'Archive', onPress: onArchive}}
          onDismiss={onDismiss}
        />
      );
    case 'delete':
      return (
        <Dialog
          title={`Delete ${name}?`}
          message="Nothing uses this category. Deleting it can’t be undone."
          action={{label: 'Delete', variant: 'destructive', onPress: onDelete}}
          onDismiss={onDismiss}
        />
      );
    case 'lastCategory':
      return (
        <Dialog
          title="Keep at least one category"
          message={`${name} is your only ${type === 'expense' ? 'expense' : 'extra income'} category. Add or restore another one first.`}
          dismissLabel="OK"
          onDismiss={onDismiss}
        />
      );
    default:
      return archived ? (
        <Dialog
          title={`${name} can’t be deleted`}
          message={`${USAGE_MESSAGES[kind]} It stays archived.`}
          dismissLabel="OK"
          onDismiss={onDismiss}
        />
      ) : (
        <Dialog
          title={`${name} can’t be deleted`}
          message={`${USAGE_MESSAGES[kind]} Archiving hides it and keeps its history.`}
          action={{label: 'Archive instead', onPress: onArchive}}
          onDismiss={onDismiss}
        />
      );
  }
}
