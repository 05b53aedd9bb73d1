import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../../styles/layout';
import {Icon} from './Icon';
import {Text} from './Text';

export function CheckList({items}: {items: readonly string[]}): ReactElement {
  return (
    <View style={styles.list}>
      {items.map(item => (
        <View key={item} style={styles.item}>
          <Icon name="check" size={18} color="positive" />
          <Text variant="secondary" style={styles.text}>
            {item}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: {alignSelf: 'stretch', gap: spacing.sm},
  item: {flexDirection: 'row', gap: spacing.sm},
  text: {flex: 1},
});
