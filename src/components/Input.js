import { useState } from 'react';
import { TextInput } from 'react-native';
import { createStylesHook, FONTS, RADII, SIZES, SPACING, useTheme } from '../theme';
import { Row } from './layout';

/** The bordered box of a text field, with optional `leading` and `trailing` elements. */
export function Input({
  label,
  leading,
  trailing,
  isInvalid = false,
  onFocus,
  onBlur,
  style,
  ...inputProps
}) {
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Row
      gap="sm"
      style={[styles.box, isFocused && styles.focused, isInvalid && styles.invalid, style]}
    >
      {leading}
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.textMuted}
        cursorColor={colors.accentText}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        maxFontSizeMultiplier={2}
        textAlignVertical={inputProps.multiline ? 'top' : 'center'}
        onFocus={event => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={styles.input}
        {...inputProps}
      />
      {trailing}
    </Row>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  box: {
    paddingHorizontal: 14,
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceInset,
  },
  focused: { borderColor: colors.accentText },
  invalid: { borderColor: colors.danger },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: SIZES.control - 2,
    paddingHorizontal: 0,
    paddingVertical: SPACING.md,
    fontFamily: FONTS.regular,
    fontSize: 16,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
}));
