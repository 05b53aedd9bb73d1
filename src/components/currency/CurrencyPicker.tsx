import {type ReactElement, useState} from 'react';
import {FlatList, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import type {Currency} from '../../domain/money/currencies';
import {searchCurrencies} from '../../domain/money/searchCurrencies';
import {GUTTER, spacing} from '../../styles/layout';
import {SearchInput} from '../ui/SearchInput';
import {StateMessage} from '../ui/StateMessage';
import {CurrencyRow} from './CurrencyRow';

interface CurrencyPickerProps {
  selectedCode: string;
  onSelect(currency: Currency): void;
}

/** A searchable list of currencies. It is a screen's whole body. */
export function CurrencyPicker({
  selectedCode,
  onSelect,
}: CurrencyPickerProps): ReactElement {
  const insets = useSafeAreaInsets();
  const [query, setQuery] = useState('');
  // Fixed at mount, so that choosing a row does not reorder the list.
  const [firstCode] = useState(selectedCode);

  return (
    <>
      <View style={styles.search}>
        <SearchInput
          label="Search currencies"
          placeholder="Name, code or symbol"
          value={query}
          onChangeText={setQuery}
        />
      </View>
      <FlatList
        // A new query starts at the top of its results.
        key={query}
        data={searchCurrencies(query, firstCode)}
        keyExtractor={currency => currency.code}
        renderItem={({item}) => (
          <CurrencyRow
            currency={item}
            isSelected={item.code === selectedCode}
            onPress={() => onSelect(item)}
          />
        )}
        ListEmptyComponent={
          <StateMessage
            icon="search"
            tone="neutral"
            title="No currency found"
            message="Try a name, code or symbol."
            secondaryAction={{
              label: 'Show all currencies',
              onPress: () => setQuery(''),
            }}
          />
        }
        // A list that mounts under an open keyboard gets no keyboard inset.
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        windowSize={5}
        contentContainerStyle={[styles.list, {paddingBottom: insets.bottom}]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: {
    paddingHorizontal: GUTTER,
    paddingTop: spacing.lg,
    paddingBottom: spacing.sm,
  },
  list: {paddingHorizontal: GUTTER, paddingTop: spacing.xs},
});
