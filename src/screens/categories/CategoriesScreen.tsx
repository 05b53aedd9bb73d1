import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  CategoryLists,
  type CategoryListsProps,
} from '../../components/categories/CategoryLists';
import {EntryTypeToggle} from '../../components/entries/EntryTypeToggle';
import {Button} from '../../components/ui/Button';
import {Screen} from '../../components/ui/Screen';
import type {EntryType} from '../../domain/entries/entry';
import {GUTTER, spacing} from '../../styles/layout';

interface CategoriesScreenProps extends CategoryListsProps {
  type: EntryType;
  onChangeType(type: EntryType): void;
  onAdd(): void;
  onBack(): void;
}

export function CategoriesScreen({
  type,
  onChangeType,
  onAdd,
  onBack,
  ...listProps
}: CategoriesScreenProps): ReactElement {
  return (
    <Screen
      title="Categories"
      subtitle="Tap to edit, drag to reorder"
      onBack={onBack}
      footer={<Button label="Add a category" icon="plus" onPress={onAdd} />}>
      <View style={styles.toggle}>
        <EntryTypeToggle value={type} onChange={onChangeType} />
      </View>
      {/* Each type starts at the top of its list. */}
      <CategoryLists key={type} {...listProps} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  toggle: {
    paddingHorizontal: GUTTER,
    paddingTop: spacing.lg,
    paddingBottom: spacing.xs,
  },
});
