import {type ReactElement, useState} from 'react';
import {useController} from 'react-hook-form';
import {
  type Category,
  findCategory,
  listSelectableCategories,
} from '../../domain/entries/category';
import {CategoryGrid} from '../categories/CategoryGrid';
import {CategoryIcon} from '../categories/CategoryIcon';
import {Dialog} from '../ui/Dialog';
import {FormField} from '../ui/FormField';
import {PickerButton} from '../ui/PickerButton';

export function CategoryField({
  categories,
}: {
  categories: readonly Category[];
}): ReactElement {
  const {field} = useController<{categoryId: string}>({name: 'categoryId'});
  const [isOpen, setIsOpen] = useState(false);
  const category = findCategory(categories, field.value);
  return (
    <FormField label="Category">
      <PickerButton
        label="Category"
        valueText={category?.name ?? ''}
        leading={category && <CategoryIcon category={category} size={28} />}
        trailingIcon="chevron-down"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Dialog title="Choose a category" onDismiss={() => setIsOpen(false)}>
          <CategoryGrid
            categories={listSelectableCategories(categories, 'expense')}
            onSelect={({id}) => {
              field.onChange(id);
              setIsOpen(false);
            }}
          />
        </Dialog>
      )}
    </FormField>
  );
}
