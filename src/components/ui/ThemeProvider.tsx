import {
  type ReactElement,
  type ReactNode,
  useLayoutEffect,
  useMemo,
} from 'react';
import {Appearance, useColorScheme} from 'react-native';
import {PaperProvider} from 'react-native-paper';
import {ThemeContext} from '../../contexts/ThemeContext';
import type {ThemePreference} from '../../domain/settings';
import {createPaperTheme} from '../../styles/paperTheme';
import {darkTheme, lightTheme} from '../../styles/theme';

interface ThemeProviderProps {
  preference: ThemePreference;
  children: ReactNode;
}

export function ThemeProvider({
  preference,
  children,
}: ThemeProviderProps): ReactElement {
  const systemScheme = useColorScheme();
  const scheme = preference === 'system' ? systemScheme : preference;
  const theme = scheme === 'dark' ? darkTheme : lightTheme;
  const paperTheme = useMemo(() => createPaperTheme(theme), [theme]);

  // The share sheet, photo picker and scroll indicators read the native appearance.
  useLayoutEffect(() => {
    Appearance.setColorScheme(preference === 'system' ? 'auto' : preference);
  }, [preference]);

  return (
    <ThemeContext value={theme}>
      <PaperProvider theme={paperTheme}>{children}</PaperProvider>
    </ThemeContext>
  );
}
