import type {ReactElement} from 'react';
import {
  type PagedEntries,
  PagedEntryList,
} from '../../components/entries/PagedEntryList';
import {Screen} from '../../components/ui/Screen';
import {StateMessage} from '../../components/ui/StateMessage';

interface TimelineScreenProps {
  pagedEntries: PagedEntries;
  onAddEntry(): void;
  onBack(): void;
}

export function TimelineScreen({
  pagedEntries,
  onAddEntry,
  onBack,
}: TimelineScreenProps): ReactElement {
  return (
    <Screen
      title="Timeline"
      subtitle="Every entry, newest first"
      onBack={onBack}>
      <PagedEntryList
        pagedEntries={pagedEntries}
        emptyState={
          <StateMessage
            icon="list"
            title="No entries yet"
            message="Expenses and extra income appear here, day by day."
            action={{label: 'Add an entry', onPress: onAddEntry}}
          />
        }
      />
    </Screen>
  );
}
