import {type ReactElement, type ReactNode, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useAmountFormat} from '../../contexts/FormatContext';
import {
  type Category,
  listSelectableCategories,
} from '../../domain/entries/category';
import type {EntryType} from '../../domain/entries/entry';
import {type EntryDraft, getDraftAmount} from '../../domain/entries/entryDraft';
import {formatAmount} from '../../domain/money/formatAmount';
import {spacing} from '../../styles/layout';
import {CategoryGrid} from '../categories/CategoryGrid';
import {IconButton} from '../ui/IconButton';
import {LinkButton} from '../ui/LinkButton';
import {Notice} from '../ui/Notice';
import {Sheet} from '../ui/Sheet';
import {Text} from '../ui/Text';
import {EntryTypeToggle} from './EntryTypeToggle';

interface CategoryStepProps {
  draft: EntryDraft;
  categories: readonly Category[];
  initialType: EntryType;
  notice?: string;
  headerAction: ReactNode;
  onSelect(category: Category): void;
  onAddCategory(type: EntryType): void;
  onEditCategories(type: EntryType): void;
  /** Returns to the amount with the category unchanged. */
  onBack?(): void;
  onClose(): void;
}

export function CategoryStep({
  draft,
  categories,
  initialType,
  notice,
  headerAction,
  onSelect,
  onAddCategory,
  onEditCategories,
  onBack,
  onClose,
}: CategoryStepProps): ReactElement {
  const format = useAmountFormat();
  const [type, setType] = useState(initialType);
  const amountMinor = getDraftAmount(draft, format);
  return (
    <Sheet
      leading={
        onBack ? (
          <IconButton icon="chevron-left" label="Back" onPress={onBack} />
        ) : (
          <IconButton icon="x" label="Close" onPress={onClose} />
        )
      }
      title={
        <Text variant="sheetTitle" role="heading">
          {draft.original ? 'Category' : 'New entry'}
        </Text>
      }
      trailing={headerAction}
      onClose={onClose}>
      {notice !== undefined && <Notice message={notice} />}
      {amountMinor !== null && (
        <Notice
          icon="tag"
          message={`Choose a category for ${formatAmount(amountMinor, format)}`}
        />
      )}
      <EntryTypeToggle value={type} onChange={setType} />
      <View style={styles.grid}>
        <CategoryGrid
          categories={listSelectableCategories(categories, type)}
          onSelect={onSelect}
          onAdd={() => onAddCategory(type)}
        />
      </View>
      <View style={styles.editRow}>
        <LinkButton
          text="Edit categories"
          onPress={() => onEditCategories(type)}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  // Three rows, so that the sheet keeps its height when the type changes.
  grid: {minHeight: 300, paddingVertical: spacing.md},
  editRow: {alignItems: 'center', paddingBottom: spacing.md},
});
