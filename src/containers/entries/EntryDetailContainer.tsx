import {type ReactElement, useState} from 'react';
import {useAmountFormat} from '../../contexts/FormatContext';
import {createDraftFromEntry} from '../../domain/entries/entryDraft';
import type {RootScreenProps} from '../../navigation/routes';
import {EntryEditorContainer} from './EntryEditorContainer';

export function EntryDetailContainer({
  route,
}: RootScreenProps<'EntryDetail'>): ReactElement {
  const format = useAmountFormat();
  const [draft, setDraft] = useState(() =>
    createDraftFromEntry(route.params.entry, format),
  );
  return <EntryEditorContainer draft={draft} setDraft={setDraft} />;
}
