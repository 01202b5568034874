import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { DARK_THEME, LIGHT_THEME } from './themes';

export const ThemeContext = createContext(LIGHT_THEME);

/** Returns `{ isDark, colors, shadows }`. */
export function useTheme() {
  return useContext(ThemeContext);
}

/** Builds a style sheet once per theme, and returns the hook that selects the current one. */
export function createStylesHook(getStyles) {
  const lightStyles = StyleSheet.create(getStyles(LIGHT_THEME));
  const darkStyles = StyleSheet.create(getStyles(DARK_THEME));
  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
