import {AccessibilityInfo} from 'react-native';
import type {ScreenReader} from './screenReader';

export const iosScreenReader: ScreenReader = AccessibilityInfo;
