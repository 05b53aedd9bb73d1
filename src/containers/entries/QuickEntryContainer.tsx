import {type ReactElement, useEffect, useState} from 'react';
import {Keyboard} from 'react-native';
import {useAmountFormat} from '../../contexts/FormatContext';
import {useServices} from '../../contexts/ServicesContext';
import {getLocalNow} from '../../domain/dates/localTime';
import {
  applyScannedAmount,
  createEmptyDraft,
} from '../../domain/entries/entryDraft';
import type {RootScreenProps} from '../../navigation/routes';
import {EntryEditorContainer} from './EntryEditorContainer';

const NO_AMOUNT_NOTICE = 'No amount found. Type it or scan again.';

export function QuickEntryContainer({
  navigation,
  route,
}: RootScreenProps<'QuickEntry'>): ReactElement {
  const {categoryId = null, localDate, scanResult} = route.params ?? {};
  const {clock} = useServices();
  const format = useAmountFormat();
  const [notice, setNotice] = useState<string>();
  const [draft, setDraft] = useState(() => {
    const now = getLocalNow(clock);
    const isBackdated = localDate !== undefined && localDate < now.localDate;
    return createEmptyDraft(
      categoryId,
      isBackdated ? {...now, localDate} : null,
    );
  });

  useEffect(() => {
    setNotice(undefined);
  }, [draft.amountText, draft.note]);

  useEffect(() => {
    if (!scanResult) {
      return;
    }
    const {amountMinor} = scanResult;
    if (amountMinor === null) {
      setNotice(NO_AMOUNT_NOTICE);
    } else {
      setDraft(current => applyScannedAmount(current, amountMinor, format));
    }
    // Otherwise a change of format would apply it again, over the user's edits.
    navigation.setParams({scanResult: undefined});
  }, [format, navigation, scanResult]);

  function openReceiptScan(): void {
    Keyboard.dismiss();
    setNotice(undefined);
    navigation.navigate('ReceiptScan');
  }

  return (
    <EntryEditorContainer
      draft={draft}
      setDraft={setDraft}
      notice={notice}
      onScan={openReceiptScan}
    />
  );
}
