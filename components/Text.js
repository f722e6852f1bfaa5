import { Text as PaperText } from 'react-native-paper';
import { FONT_FAMILY, MONOSPACE_FAMILY, TEXT_VARIANTS } from '../constants/typography.js';
import { useTheme } from '../contexts/ThemeContext.js';

/**
 * @param variant A key of `TEXT_VARIANTS`.
 * @param color A key of the theme's colours, or a colour value.
 * @param isNumeric Uses tabular figures, so that amounts align in a column.
 */
export function Text({ variant = 'body', color = 'text', weight, align, isMonospace, isNumeric, style, ...props }) {
  const { colors } = useTheme();
  const { maxScale, ...variantStyle } = TEXT_VARIANTS[variant];
  const textStyle = {
    ...variantStyle,
    // iOS shrinks the font to fit, but not a fixed line height.
    lineHeight: props.adjustsFontSizeToFit ? undefined : variantStyle.lineHeight,
    color: colors[color] ?? color,
    fontFamily: isMonospace ? MONOSPACE_FAMILY : FONT_FAMILY,
    fontWeight: weight ?? variantStyle.fontWeight,
    fontVariant: isNumeric ? ['tabular-nums'] : undefined,
    textAlign: align,
  };
  return <PaperText maxFontSizeMultiplier={maxScale} style={[textStyle, style]} {...props} />;
}
