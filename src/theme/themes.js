import { DARK_COLORS, LIGHT_COLORS } from './colors';

export const LIGHT_THEME = {
  isDark: false,
  colors: LIGHT_COLORS,
  shadows: {
    card: '0 2px 6px rgba(17, 17, 17, 0.05)',
    floating: '0 6px 18px rgba(17, 17, 17, 0.14)',
  },
};

// A shadow is invisible on black; borders separate surfaces there.
export const DARK_THEME = { isDark: true, colors: DARK_COLORS, shadows: {} };
