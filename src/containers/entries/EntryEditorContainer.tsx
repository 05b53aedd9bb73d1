import {useNavigation} from '@react-navigation/native';
import {
  type Dispatch,
  type ReactElement,
  type SetStateAction,
  useEffect,
} from 'react';
import {SAVE_FAILURE_MESSAGE} from '../../components/ui/Notice';
import {useAmountFormat} from '../../contexts/FormatContext';
import {useServices} from '../../contexts/ServicesContext';
import {formatDate} from '../../domain/dates/formatDate';
import {findCategory} from '../../domain/entries/category';
import type {EntryChange} from '../../domain/entries/entry';
import {
  applyKeyToDraft,
  convertDraftToEntry,
  type EntryDraft,
  getDraftAmount,
  hasUnsavedInput,
} from '../../domain/entries/entryDraft';
import {useIsInForeground} from '../../hooks/useIsInForeground';
import {useLocalNow} from '../../hooks/useLocalNow';
import {useSubmit} from '../../hooks/useSubmit';
import {EntryEditorScreen} from '../../screens/entries/EntryEditorScreen';
import {useApplyEntryChangeMutation} from '../../store/entriesApi';
import {useAppDispatch, useCategories, usePreference} from '../../store/hooks';
import {useGetHomeSummaryQuery} from '../../store/ledgerApi';
import {dismissToast, showToast} from '../../store/toastSlice';
import {useDiscardGuard} from '../common/useDiscardGuard';
import {useCategorySelection} from './useCategorySelection';
import {DELETE_FAILURE_MESSAGE} from './useEntryActions';

interface EntryEditorContainerProps {
  draft: EntryDraft;
  setDraft: Dispatch<SetStateAction<EntryDraft>>;
  notice?: string;
  onScan?(): void;
}

/** Saves or deletes a draft. Quick Entry and Entry Detail each supply their own. */
export function EntryEditorContainer({
  draft,
  setDraft,
  notice,
  onScan,
}: EntryEditorContainerProps): ReactElement {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const {clock} = useServices();
  const format = useAmountFormat();
  const categories = useCategories();
  const categorySelection = useCategorySelection(setDraft);
  const areAmountsHidden = usePreference('areAmountsHidden');
  const [now, refreshNow] = useLocalNow(useIsInForeground());
  const {currentData: homeSummary} = useGetHomeSummaryQuery(now.localDate);
  const [applyEntryChange, {originalArgs: lastChange}] =
    useApplyEntryChangeMutation();
  const failureMessage = lastChange?.deletedIds.length
    ? DELETE_FAILURE_MESSAGE
    : SAVE_FAILURE_MESSAGE;
  const {submitOnce, hasFailed} = useSubmit();
  const {discardDialog, closeScreen} = useDiscardGuard(
    hasUnsavedInput(draft, format),
  );

  // The previous entry's toast would cover the keypad.
  useEffect(() => {
    dispatch(dismissToast());
  }, [dispatch]);

  function submitChange(change: EntryChange, message: string): void {
    submitOnce(async () => {
      const undoChange = await applyEntryChange(change).unwrap();
      dispatch(showToast({message, undoChange}));
      closeScreen();
    });
  }

  function saveEntry(): void {
    const category = findCategory(categories, draft.categoryId);
    const amountMinor = getDraftAmount(draft, format);
    if (category && amountMinor !== null) {
      const entry = convertDraftToEntry(draft, {category, amountMinor}, clock);
      const daySuffix =
        entry.localDate === now.localDate
          ? ''
          : ` on ${formatDate(entry.localDate, 'shortDayMonth')}`;
      submitChange(
        {savedEntries: [entry], deletedIds: []},
        `${category.name} saved${daySuffix}`,
      );
    }
  }

  return (
    <>
      <EntryEditorScreen
        {...categorySelection}
        draft={draft}
        categories={categories}
        now={now}
        homeSummary={homeSummary}
        areAmountsHidden={areAmountsHidden}
        notice={notice}
        error={hasFailed ? failureMessage : undefined}
        onChange={changes => setDraft(current => ({...current, ...changes}))}
        onKeyPress={key => {
          setDraft(current => applyKeyToDraft(current, key, format));
          refreshNow();
        }}
        onSave={saveEntry}
        onDelete={() =>
          submitChange(
            {savedEntries: [], deletedIds: [draft.id]},
            'Entry deleted',
          )
        }
        onScan={onScan}
        onClose={navigation.goBack}
      />
      {discardDialog}
    </>
  );
}
