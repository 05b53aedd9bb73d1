import {useNavigation} from '@react-navigation/native';
import {type ReactElement, useState} from 'react';
import {isSearchQueryEmpty} from '../../domain/entries/parseSearchQuery';
import {SearchScreen} from '../../screens/search/SearchScreen';
import {SearchResultsContainer} from './SearchResultsContainer';

export function SearchContainer(): ReactElement {
  const navigation = useNavigation();
  const [query, setQuery] = useState('');
  return (
    <SearchScreen
      query={query}
      results={
        isSearchQueryEmpty(query) ? null : (
          <SearchResultsContainer
            query={query}
            onClearQuery={() => setQuery('')}
          />
        )
      }
      onChangeQuery={setQuery}
      onBack={navigation.goBack}
    />
  );
}
