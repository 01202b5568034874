export { getAvatarColor, getTurfGradient } from './artworkColors';
export { TONES } from './colors';
export { RADII, SIZES, SPACING } from './metrics';
export { createStylesHook, useTheme } from './ThemeContext';
export { ThemeProvider } from './ThemeProvider';
export { FONTS, TEXT_VARIANTS } from './typography';
