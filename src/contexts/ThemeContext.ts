import {createContext, useContext} from 'react';
import type {ImageStyle, TextStyle, ViewStyle} from 'react-native';
import type {ThemeColors} from '../styles/colors';
import {darkTheme, lightTheme, type Theme} from '../styles/theme';

export const ThemeContext = createContext<Theme>(lightTheme);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Builds a style sheet once for each theme, and returns a hook that picks one. */
export function createThemedStyles<
  Styles extends Record<string, ViewStyle | TextStyle | ImageStyle>,
>(buildStyles: (colors: ThemeColors) => Styles): () => Styles {
  const lightStyles = buildStyles(lightTheme.colors);
  const darkStyles = buildStyles(darkTheme.colors);
  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
