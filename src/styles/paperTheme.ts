import {MD3DarkTheme, MD3LightTheme, type MD3Theme} from 'react-native-paper';
import type {Theme} from './theme';

export function createPaperTheme({isDark, colors}: Theme): MD3Theme {
  const baseTheme = isDark ? MD3DarkTheme : MD3LightTheme;
  return {
    ...baseTheme,
    colors: {
      ...baseTheme.colors,
      primary: colors.primary,
      surface: colors.surface,
      backdrop: colors.backdrop,
    },
  };
}
