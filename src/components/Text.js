import { Text as NativeText } from 'react-native';
import { TEXT_VARIANTS, useTheme } from '../theme';

/** Headings grow less than body text, as the systems' own do, so none outgrows a larger heading. */
function getMaxFontScale(fontSize) {
  return Math.min(2, Math.max(1.4, 33 / fontSize));
}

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
      maxFontSizeMultiplier={getMaxFontScale(variantStyle.fontSize)}
      // The native Text, unlike View, ignores `aria-live`.
      accessibilityLiveRegion={liveRegion}
      style={[variantStyle, { color: colors[color], textAlign: align }, style]}
      {...props}
    />
  );
}
