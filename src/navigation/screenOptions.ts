import {
  CardStyleInterpolators,
  type StackNavigationOptions,
  TransitionPresets,
} from '@react-navigation/stack';
import {createElement} from 'react';
import {Easing} from 'react-native';
import {SHEET_CLOSE_MS, SHEET_OPEN_MS} from '../styles/motion';
import {SheetBackdrop} from './SheetBackdrop';

const SHEET_EASING = Easing.out(Easing.cubic);

export function createCardOptions(
  isMotionReduced: boolean,
): StackNavigationOptions {
  return {
    ...TransitionPresets.SlideFromRightIOS,
    animation: isMotionReduced ? 'none' : 'slide_from_right',
    headerShown: false,
    gestureEnabled: true,
    // A sheet under a card takes this option from that card.
    cardOverlayEnabled: true,
    cardStyle: {flex: 1},
  };
}

/** A sheet rises over the dimmed screen below, and drags down to close. */
export function createSheetOptions(
  screenHeight: number,
): StackNavigationOptions {
  return {
    presentation: 'transparentModal',
    gestureDirection: 'vertical',
    gestureResponseDistance: screenHeight,
    cardStyleInterpolator: CardStyleInterpolators.forVerticalIOS,
    transitionSpec: {
      open: {
        animation: 'timing',
        config: {duration: SHEET_OPEN_MS, easing: SHEET_EASING},
      },
      close: {
        animation: 'timing',
        config: {duration: SHEET_CLOSE_MS, easing: SHEET_EASING},
      },
    },
    cardOverlay: () => createElement(SheetBackdrop),
  };
}
