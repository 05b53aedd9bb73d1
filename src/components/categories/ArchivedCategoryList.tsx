import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Category} from '../../domain/entries/category';
import {spacing} from '../../styles/layout';
import {LinkButton} from '../ui/LinkButton';
import {ListGroup} from '../ui/ListGroup';
import {RowLayout} from '../ui/RowLayout';
import {Touchable} from '../ui/Touchable';
import {CategoryIcon} from './CategoryIcon';

interface ArchivedCategoryListProps {
  categories: readonly Category[];
  onEdit(category: Category): void;
  onRestore(category: Category): void;
}

export function ArchivedCategoryList({
  categories,
  onEdit,
  onRestore,
}: ArchivedCategoryListProps): ReactElement {
  return (
    <View style={styles.list}>
      <ListGroup
        title="Archived"
        footnote="Not offered for new entries. Past entries still count.">
        {categories.map(category => (
          <View key={category.id} style={styles.row}>
            <Touchable
              label={`Edit ${category.name}, archived`}
              onPress={() => onEdit(category)}
              style={styles.button}>
              <RowLayout
                leading={<CategoryIcon category={category} />}
                title={category.name}
              />
            </Touchable>
            <LinkButton
              text="Restore"
              label={`Restore ${category.name}`}
              onPress={() => onRestore(category)}
            />
          </View>
        ))}
      </ListGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  list: {marginTop: spacing.sm},
  row: {flexDirection: 'row', alignItems: 'center', paddingRight: spacing.lg},
  button: {flex: 1},
});
