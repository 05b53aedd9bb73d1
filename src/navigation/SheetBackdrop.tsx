import {useCardAnimation} from '@react-navigation/stack';
import type {ReactElement} from 'react';
import {Animated, StyleSheet} from 'react-native';
import {useTheme} from '../contexts/ThemeContext';

/** Follows the sheet's own progress, so it stays while a card slides over the sheet. */
export function SheetBackdrop(): ReactElement {
  const {colors} = useTheme();
  const {current} = useCardAnimation();
  return (
    <Animated.View
      style={[
        StyleSheet.absoluteFill,
        {backgroundColor: colors.backdrop, opacity: current.progress},
      ]}
    />
  );
}
