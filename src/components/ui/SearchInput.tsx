import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../../styles/layout';
import {Icon} from './Icon';
import {IconButton} from './IconButton';
import {TextInput} from './TextInput';

const MAX_QUERY_LENGTH = 100;

interface SearchInputProps {
  label: string;
  placeholder: string;
  value: string;
  autoFocus?: boolean;
  onChangeText(query: string): void;
}

export function SearchInput(props: SearchInputProps): ReactElement {
  return (
    <TextInput
      autoCapitalize="none"
      autoCorrect={false}
      maxLength={MAX_QUERY_LENGTH}
      returnKeyType="search"
      leading={<Icon name="search" size={18} color="secondaryText" />}
      trailing={
        props.value !== '' && (
          <View style={styles.clearButton}>
            <IconButton
              icon="x"
              label="Clear search"
              color="secondaryText"
              onPress={() => props.onChangeText('')}
            />
          </View>
        )
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  clearButton: {marginRight: -spacing.md},
});
