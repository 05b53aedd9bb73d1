import {
  CardStyleInterpolators,
  type StackCardStyleInterpolator,
  type StackNavigationOptions,
  TransitionPresets,
} from '@react-navigation/stack';
import {createElement} from 'react';
import {Animated, Easing, StyleSheet} from 'react-native';
import type {ThemeColors} from '../styles/colors';

const SHEET_EASING = Easing.out(Easing.cubic);

const interpolateSheet: StackCardStyleInterpolator = props => ({
  ...CardStyleInterpolators.forVerticalIOS(props),
  overlayStyle: {opacity: props.current.progress},
});

export function createCardOptions(
  isMotionReduced: boolean,
): StackNavigationOptions {
  return {
    ...TransitionPresets.SlideFromRightIOS,
    animation: isMotionReduced ? 'none' : 'slide_from_right',
    headerShown: false,
    gestureEnabled: true,
    cardStyle: {flex: 1},
  };
}

/** A sheet rises over the dimmed screen below, and drags down to close. */
export function createSheetOptions(
  colors: ThemeColors,
  screenHeight: number,
): StackNavigationOptions {
  return {
    presentation: 'transparentModal',
    gestureDirection: 'vertical',
    gestureResponseDistance: screenHeight,
    cardStyleInterpolator: interpolateSheet,
    transitionSpec: {
      open: {
        animation: 'timing',
        config: {duration: 300, easing: SHEET_EASING},
      },
      close: {
        animation: 'timing',
        config: {duration: 240, easing: SHEET_EASING},
      },
    },
    cardOverlayEnabled: true,
    cardOverlay: ({style}) =>
      createElement(Animated.View, {
        style: [
          StyleSheet.absoluteFill,
          {backgroundColor: colors.backdrop},
          style,
        ],
      }),
  };
}
