import type {ReactElement} from 'react';
import {Screen} from '../../components/ui/Screen';
import {ScrollBody} from '../../components/ui/ScrollBody';
import {SearchInput} from '../../components/ui/SearchInput';
import {StateMessage} from '../../components/ui/StateMessage';
import {useAmountFormat} from '../../contexts/FormatContext';
import {formatMagnitude} from '../../domain/money/formatAmount';

const EXAMPLE_AMOUNT = 12.5;

interface SearchScreenProps {
  query: string;
  /** Null until there is something to search for. */
  results: ReactElement | null;
  onChangeQuery(query: string): void;
  onBack(): void;
}

export function SearchScreen({
  query,
  results,
  onChangeQuery,
  onBack,
}: SearchScreenProps): ReactElement {
  const format = useAmountFormat();
  const exampleText = formatMagnitude(
    EXAMPLE_AMOUNT * 10 ** format.storedMinorDigits,
    format,
  );
  return (
    <Screen
      title="Search"
      onBack={onBack}
      headerContent={
        <SearchInput
          label="Note, category or amount"
          placeholder="Note, category or amount"
          value={query}
          autoFocus
          onChangeText={onChangeQuery}
        />
      }>
      {results ?? (
        <ScrollBody avoidsKeyboard>
          <StateMessage
            icon="search"
            title="Find any entry"
            message={`Type a word from a note, a category, or an amount such as ${exampleText}.`}
          />
        </ScrollBody>
      )}
    </Screen>
  );
}
