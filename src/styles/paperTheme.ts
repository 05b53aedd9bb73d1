// Paper's Babel plugin cannot map MD3LightTheme or MD3DarkTheme, so importing
// either would add the whole library to the release bundle.
import {DefaultTheme, type MD3Theme} from 'react-native-paper';
import type {Theme} from './theme';

export function createPaperTheme({isDark, colors}: Theme): MD3Theme {
  return {
    ...DefaultTheme,
    dark: isDark,
    colors: {
      ...DefaultTheme.colors,
      primary: colors.primary,
      surface: colors.surface,
      backdrop: colors.backdrop,
    },
  };
}
