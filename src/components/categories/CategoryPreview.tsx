import type {ReactElement} from 'react';
import {useWatch} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';
import {useTheme} from '../../contexts/ThemeContext';
import type {CategoryDraft} from '../../domain/entries/categoryRules';
import {spacing} from '../../styles/layout';
import {Circle} from '../ui/Circle';
import {HeaderCard} from '../ui/HeaderCard';
import {Text} from '../ui/Text';
import {CategoryIcon} from './CategoryIcon';

const ICON_SIZE = 48;

/** Shows the form's category in the header, where it stays while the icons scroll. */
export function CategoryPreview({caption}: {caption: string}): ReactElement {
  const {colors} = useTheme();
  const [name, icon, color] = useWatch<
    CategoryDraft,
    ['name', 'icon', 'color']
  >({name: ['name', 'icon', 'color']});
  return (
    <HeaderCard>
      <View style={styles.row}>
        <Circle size={ICON_SIZE} color={colors.surface}>
          <CategoryIcon category={{icon, color}} size={ICON_SIZE} />
        </Circle>
        <View style={styles.texts}>
          <Text variant="section" color="onPrimary" isCompact numberOfLines={1}>
            {name.trim() || 'No name yet'}
          </Text>
          <Text variant="secondary" color="headerLabel" isCompact>
            {caption}
          </Text>
        </View>
      </View>
    </HeaderCard>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  texts: {flex: 1},
});
