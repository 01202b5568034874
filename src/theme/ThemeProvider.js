import { StatusBar, useColorScheme } from 'react-native';
import { ThemeContext } from './ThemeContext';
import { DARK_THEME, LIGHT_THEME } from './themes';

/** `appearance` is `system`, `light` or `dark`. */
export function ThemeProvider({ appearance, children }) {
  const systemScheme = useColorScheme();
  const isDark = (appearance === 'system' ? systemScheme : appearance) === 'dark';
  return (
    <ThemeContext value={isDark ? DARK_THEME : LIGHT_THEME}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      {children}
    </ThemeContext>
  );
}
