import assert from 'node:assert';
import {DEFAULT_CATEGORIES} from '../../../src/data/defaultCategories';
import {getDayRange} from '../../../src/domain/dates/localDate';
import type {LocalDateTime} from '../../../src/domain/dates/localTime';
import {findCategory} from '../../../src/domain/entries/category';
import type {EntryChange} from '../../../src/domain/entries/entry';
import {
  applyKeyToDraft,
  convertDraftToEntry,
  createDraftFromEntry,
  createEmptyDraft,
  type EntryDraft,
  getDraftAmount,
} from '../../../src/domain/entries/entryDraft';
import type {AmountKey} from '../../../src/domain/money/amountKeypad';
import {entriesApi} from '../../../src/store/entriesApi';
import {dismissToast, showToast} from '../../../src/store/toastSlice';
import {
  formatTypedAmount,
  getAmountFormat,
  type HeadlessApp,
} from './headlessApp';

const {applyEntryChange, deleteMatchingEntries, getEntryPages} =
  entriesApi.endpoints;

/** Null leaves a field untouched. */
interface EntryInput {
  categoryId: string;
  amountMills: number | null;
  dateTime: LocalDateTime | null;
}

function listKeys(amountMills: number) {
  return [...formatTypedAmount(amountMills)].map(character =>
    character === '.' ? 'separator' : (character as AmountKey),
  );
}

async function submitChange({store}: HeadlessApp, change: EntryChange) {
  const undoChange = await store
    .dispatch(applyEntryChange.initiate(change))
    .unwrap();
  store.dispatch(showToast({message: 'Saved', undoChange}));
}

async function submitDraft(
  app: HeadlessApp,
  initialDraft: EntryDraft,
  {categoryId, amountMills, dateTime}: EntryInput,
) {
  const format = getAmountFormat(app);
  let draft: EntryDraft = {...initialDraft, categoryId, dateTime};
  for (const key of amountMills === null ? [] : listKeys(amountMills)) {
    draft = applyKeyToDraft(draft, key, format);
  }
  const category = findCategory(DEFAULT_CATEGORIES, categoryId);
  const amountMinor = getDraftAmount(draft, format);
  assert(category && amountMinor, `Invalid draft: ${JSON.stringify(draft)}`);
  const entry = convertDraftToEntry(
    draft,
    {category, amountMinor},
    app.services.clock,
  );
  await submitChange(app, {savedEntries: [entry], deletedIds: []});
}

/** Returns the id of the new entry. */
export async function addEntry(app: HeadlessApp, input: EntryInput) {
  const draft = createEmptyDraft(null, null);
  await submitDraft(app, draft, input);
  return draft.id;
}

/** Opens the entry from the list of its day. */
export async function editEntry(
  app: HeadlessApp,
  {id, date}: {id: string; date: string},
  input: EntryInput,
) {
  const {pages} = await app.store
    .dispatch(
      getEntryPages.initiate({range: getDayRange(date)}, {subscribe: false}),
    )
    .unwrap();
  const entry = pages.flat().find(candidate => candidate.id === id);
  assert(entry, `Entry ${id} is not listed on ${date}`);
  await submitDraft(
    app,
    createDraftFromEntry(entry, getAmountFormat(app)),
    input,
  );
}

export async function deleteEntry(app: HeadlessApp, id: string) {
  await submitChange(app, {savedEntries: [], deletedIds: [id]});
}

export async function clearDates({store}: HeadlessApp, dates: string[]) {
  const undoChange = await store
    .dispatch(deleteMatchingEntries.initiate({dates}))
    .unwrap();
  store.dispatch(showToast({message: 'Cleared', undoChange}));
}

export async function pressUndo({store}: HeadlessApp) {
  const undoChange = store.getState().toast?.undoChange;
  assert(undoChange, 'The toast has no undoChange');
  store.dispatch(dismissToast());
  await store.dispatch(applyEntryChange.initiate(undoChange)).unwrap();
}
