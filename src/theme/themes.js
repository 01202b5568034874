import { DARK_COLORS, LIGHT_COLORS } from './colors';

export const LIGHT_THEME = {
  isDark: false,
  colors: LIGHT_COLORS,
  shadows: {
    card: '0 2px 6px rgba(17, 17, 17, 0.05)',
    floating: '0 6px 18px rgba(17, 17, 17, 0.14)',
  },
};

// On black, borders separate surfaces. The one shadow dims the cards that scroll under a bar.
export const DARK_THEME = {
  isDark: true,
  colors: DARK_COLORS,
  shadows: { floating: '0 0 16px 4px rgba(0, 0, 0, 0.8)' },
};
