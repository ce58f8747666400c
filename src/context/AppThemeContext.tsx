import { createContext, useContext, useEffect, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';

import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';

import type { Settings } from '../domain/settings';
import { DARK_THEME, LIGHT_THEME, type Theme } from '../theme';

const AppThemeContext = createContext(LIGHT_THEME);

type AppThemeProviderProps = { preference: Settings['themePreference']; children: ReactNode };

export function AppThemeProvider({ preference, children }: AppThemeProviderProps): ReactElement {
  const systemScheme = useColorScheme();
  const theme = (preference === 'system' ? systemScheme : preference) === 'dark' ? DARK_THEME : LIGHT_THEME;

  useEffect(() => void setBackgroundColorAsync(theme.page), [theme]);

  return (
    <AppThemeContext value={theme}>
      <StatusBar style={theme.colorScheme === 'dark' ? 'light' : 'dark'} />
      {children}
    </AppThemeContext>
  );
}

export function useAppTheme(): Theme {
  return useContext(AppThemeContext);
}

/** Returns a hook that yields the style sheet for the current theme. Each sheet is built once per theme. */
export function defineStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const stylesByTheme = new Map<Theme, Styles>();
  return function useStyles() {
    const theme = useAppTheme();
    const styles = stylesByTheme.get(theme) ?? StyleSheet.create(buildStyles(theme));
    stylesByTheme.set(theme, styles);
    return styles;
  };
}
