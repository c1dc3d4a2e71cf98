import { useDeviceServices, useDeviceSetting } from '@covey/mobile/core';
import { createContext, use, useEffect, type PropsWithChildren } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { DARK_THEME, LIGHT_THEME, type Theme } from './theme';

const ThemeContext = createContext(LIGHT_THEME);

export function useTheme(): Theme {
  return use(ThemeContext);
}

export function ThemeProvider({ children }: PropsWithChildren): React.JSX.Element {
  const { display } = useDeviceServices();
  const [themeMode] = useDeviceSetting('themeMode');
  const systemScheme = useColorScheme();
  const scheme = themeMode === 'auto' ? systemScheme : themeMode;
  const theme = scheme === 'dark' ? DARK_THEME : LIGHT_THEME;
  useEffect(() => display.setThemeMode(themeMode), [display, themeMode]);

  return (
    <ThemeContext value={theme}>
      <StatusBar barStyle={theme.isDark ? 'light-content' : 'dark-content'} />
      {children}
    </ThemeContext>
  );
}
