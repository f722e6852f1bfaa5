import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { HelperText } from 'react-native-paper';
import { HEIGHTS, RADII, SPACING } from '../constants/layout.js';
import { FONT_FAMILY, MAX_FONT_SCALE, MONOSPACE_FAMILY, TEXT_VARIANTS } from '../constants/typography.js';
import { useTheme } from '../contexts/ThemeContext.js';
import { Row } from './Row.js';
import { Text } from './Text.js';

/** A labelled `TextInput` with its `error` or `hint` below it. `trailing` is an element inside its border. */
export function TextField({ label, error, hint, trailing, isMonospace, onBlur, style, ...inputProps }) {
  const { colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? colors.accent : colors.border;
  const fontFamily = isMonospace ? MONOSPACE_FAMILY : FONT_FAMILY;

  function handleBlur() {
    setIsFocused(false);
    onBlur?.();
  }

  return (
    <View style={[styles.field, style]}>
      <Text variant="section" color="secondary" style={styles.inset}>
        {label}
      </Text>
      <Row
        gap={0}
        style={[styles.box, { backgroundColor: colors.card, borderColor: error ? colors.danger : validBorderColor }]}
      >
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          autoCorrect={!isMonospace}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.placeholder}
          cursorColor={colors.accent}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          style={[styles.input, inputProps.multiline && styles.multiline, { color: colors.text, fontFamily }]}
          {...inputProps}
        />
        {trailing}
      </Row>
      {Boolean(error ?? hint) && (
        <HelperText
          type={error ? 'error' : 'info'}
          role={error ? 'alert' : undefined}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={[styles.inset, styles.helperText]}
        >
          {error ?? hint}
        </HelperText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  inset: { paddingHorizontal: SPACING.xs },
  helperText: { paddingVertical: 0, letterSpacing: 0, lineHeight: TEXT_VARIANTS.caption.lineHeight },
  box: { borderRadius: RADII.input, borderWidth: 1.5 },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: HEIGHTS.input,
    paddingHorizontal: 14,
    paddingVertical: SPACING.md,
    fontSize: 16,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { minHeight: 88, textAlignVertical: 'top' },
});
