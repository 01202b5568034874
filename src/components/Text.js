import { Text as NativeText } from 'react-native';
import { TEXT_VARIANTS, useTheme } from '../theme';

/** `variant` is a key of `TEXT_VARIANTS`; `color` is a theme colour's name. */
export function Text({
  variant = 'body',
  color = 'text',
  align,
  'aria-live': liveRegion,
  style,
  ...props
}) {
  const { colors } = useTheme();
  const variantStyle = TEXT_VARIANTS[variant];
  return (
    <NativeText
      // Headings start large, so they grow less than body text, as the systems' own do.
      maxFontSizeMultiplier={variantStyle.fontSize >= 24 ? 1.4 : 2}
      // The native Text, unlike View, ignores `aria-live`.
      accessibilityLiveRegion={liveRegion}
      style={[variantStyle, { color: colors[color], textAlign: align }, style]}
      {...props}
    />
  );
}
