import type {ReactElement, ReactNode} from 'react';
import {CategoryFields} from '../../components/categories/CategoryFields';
import {CategoryPreview} from '../../components/categories/CategoryPreview';
import {FormFooter, type FormSubmission} from '../../components/ui/FormFooter';
import {Screen} from '../../components/ui/Screen';
import {ScrollBody} from '../../components/ui/ScrollBody';
import type {Category} from '../../domain/entries/category';
import type {EntryType} from '../../domain/entries/entry';

const TYPE_TEXTS = {
  expense: {caption: 'Expense', namePlaceholder: 'Pets, books, childcare…'},
  extraIncome: {
    caption: 'Extra income',
    namePlaceholder: 'Tips, interest, things sold…',
  },
};

interface CategoryFormScreenProps {
  type: EntryType;
  /** The stored category, or undefined for a new one. */
  category: Category | undefined;
  /** Buttons at the right edge of the header. */
  actions: ReactNode;
  submission: FormSubmission;
  onBack(): void;
}

export function CategoryFormScreen({
  type,
  category,
  actions,
  submission,
  onBack,
}: CategoryFormScreenProps): ReactElement {
  const {caption, namePlaceholder} = TYPE_TEXTS[type];
  return (
    <Screen
      title={category ? 'Edit category' : 'New category'}
      onBack={onBack}
      actions={actions}
      headerContent={
        <CategoryPreview
          caption={category?.archived ? `${caption} · Archived` : caption}
        />
      }
      footer={<FormFooter saveLabel="Save" submission={submission} />}>
      <ScrollBody avoidsKeyboard>
        <CategoryFields namePlaceholder={namePlaceholder} />
      </ScrollBody>
    </Screen>
  );
}
