import type {ReactElement} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {createThemedStyles} from '../../contexts/ThemeContext';
import {radius, shadows, spacing} from '../../styles/layout';
import {BottomBar} from '../ui/BottomBar';
import {Icon, type IconName} from '../ui/Icon';
import {Text} from '../ui/Text';
import {Touchable} from '../ui/Touchable';

const ADD_BUTTON_SIZE = 56;
/** How far the add button rises above the bar. */
const ADD_BUTTON_RISE = 10;

export interface TabItem {
  name: string;
  icon: IconName;
}

interface TabBarProps {
  items: readonly TabItem[];
  selectedIndex: number;
  onSelect(name: string): void;
  onAdd(): void;
}

export function TabBar({
  items,
  selectedIndex,
  onSelect,
  onAdd,
}: TabBarProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <BottomBar style={styles.container}>
      <View
        role="tablist"
        style={[
          styles.bar,
          {paddingBottom: Math.max(insets.bottom - spacing.xs, spacing.xs)},
        ]}>
        {items.map(({name, icon}, index) => {
          const color = index === selectedIndex ? 'accent' : 'secondaryText';
          return (
            <Touchable
              key={name}
              role="tab"
              aria-selected={index === selectedIndex}
              label={name}
              // iOS has no trait for the tab role.
              accessibilityHint={`Tab ${index + 1} of ${items.length}`}
              haptic="selection"
              onPress={() => onSelect(name)}
              style={[
                styles.tab,
                index === items.length / 2 && styles.tabAfterAddButton,
              ]}>
              <Icon name={icon} size={23} color={color} />
              <Text variant="captionMedium" color={color} isCompact>
                {name}
              </Text>
            </Touchable>
          );
        })}
      </View>
      <Touchable
        label="Add entry"
        onPress={onAdd}
        style={styles.addButton}
        pressedStyle={styles.pressedAddButton}>
        <Icon name="plus" size={28} color="onPrimary" />
      </Touchable>
    </BottomBar>
  );
}

const useStyles = createThemedStyles(colors => ({
  // Includes the button's raised part, since touches outside a parent are not reliable.
  container: {
    marginTop: -ADD_BUTTON_RISE,
    paddingTop: ADD_BUTTON_RISE,
    pointerEvents: 'box-none',
  },
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: {
    width: '20%',
    alignItems: 'center',
    gap: 2,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
  },
  tabAfterAddButton: {marginLeft: '20%'},
  addButton: {
    position: 'absolute',
    top: 0,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    width: ADD_BUTTON_SIZE,
    height: ADD_BUTTON_SIZE,
    borderRadius: radius.round,
    backgroundColor: colors.brand,
    boxShadow: shadows.addButton,
  },
  pressedAddButton: {transform: [{scale: 0.93}]},
}));
