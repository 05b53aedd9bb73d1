import {type ReactElement, useState} from 'react';
import {useServices} from '../../contexts/ServicesContext';
import {getLocalNow} from '../../domain/dates/localTime';
import {createEmptyDraft} from '../../domain/entries/entryDraft';
import type {RootScreenProps} from '../../navigation/routes';
import {EntryEditorContainer} from './EntryEditorContainer';

export function QuickEntryContainer({
  route,
}: RootScreenProps<'QuickEntry'>): ReactElement {
  const {categoryId = null, localDate} = route.params ?? {};
  const {clock} = useServices();
  const [draft, setDraft] = useState(() => {
    const now = getLocalNow(clock);
    const isBackdated = localDate !== undefined && localDate < now.localDate;
    return createEmptyDraft(
      categoryId,
      isBackdated ? {...now, localDate} : null,
    );
  });

  return <EntryEditorContainer draft={draft} setDraft={setDraft} />;
}
