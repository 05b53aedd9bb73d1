import {type ReactElement, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useRegion} from '../../contexts/FormatContext';
import {formatRelativeDate, formatTime} from '../../domain/dates/formatDate';
import type {LocalDateTime} from '../../domain/dates/localTime';
import {
  type EntryDraft,
  getDraftDateTime,
} from '../../domain/entries/entryDraft';
import {MAX_NOTE_LENGTH} from '../../domain/text';
import {spacing} from '../../styles/layout';
import {DateTimeDialog} from '../dates/DateTimeDialog';
import {Icon} from '../ui/Icon';
import {PickerButton} from '../ui/PickerButton';
import {TextInput} from '../ui/TextInput';

/** A longer note gets a row of its own while the keyboard replaces the keypad. */
const MAX_INLINE_NOTE_LENGTH = 14;

interface EntryDetailsRowProps {
  draft: EntryDraft;
  now: LocalDateTime;
  isKeyboardVisible: boolean;
  onChange(changes: Partial<EntryDraft>): void;
}

/** The draft's date, time and note. */
export function EntryDetailsRow({
  draft,
  now,
  isKeyboardVisible,
  onChange,
}: EntryDetailsRowProps): ReactElement {
  const {uses24HourClock} = useRegion();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const dateTime = getDraftDateTime(draft, now);
  const dateText = formatRelativeDate(dateTime.localDate, now.localDate);
  const isNoteWide =
    isKeyboardVisible && draft.note.length > MAX_INLINE_NOTE_LENGTH;

  return (
    <View style={styles.row}>
      <PickerButton
        label="Date and time"
        valueText={`${dateText}, ${formatTime(dateTime.msOfDay, uses24HourClock)}`}
        leading={<Icon name="calendar" size={16} />}
        isSmall
        onPress={() => setIsPickerOpen(true)}
      />
      <View style={[styles.note, isNoteWide && styles.wideNote]}>
        <TextInput
          label="Note"
          placeholder="Add a note"
          leading={<Icon name="edit-3" size={16} color="secondaryText" />}
          isSmall
          maxLength={MAX_NOTE_LENGTH}
          value={draft.note}
          onChangeText={note => onChange({note})}
        />
      </View>
      {isPickerOpen && (
        <DateTimeDialog
          title="When was it?"
          mode="dateAndTime"
          initialValue={dateTime}
          maximum={now}
          onChange={value => onChange({dateTime: value})}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  note: {flexGrow: 1, flexBasis: 136},
  wideNote: {flexBasis: '100%'},
});
