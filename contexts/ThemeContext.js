import { createContext, useContext, useMemo } from 'react';
import { configureFonts, DefaultTheme, ThemeProvider as PaperThemeProvider } from 'react-native-paper';
import { useReducedMotion } from 'react-native-reanimated';
import { useSelector } from 'react-redux';
import { DARK_COLORS, DARK_TONES, LIGHT_COLORS, LIGHT_TONES } from '../constants/colors.js';
import { THEMES } from '../constants/themes.js';
import { FONT_FAMILY } from '../constants/typography.js';
import { selectUser } from '../store/session/slice.js';

const ThemeContext = createContext(null);
const PAPER_FONTS = configureFonts({ config: { fontFamily: FONT_FAMILY } });

function buildTheme(themeId, isDark) {
  const { light, dark } = THEMES[themeId] ?? THEMES.default;
  const colors = isDark ? { ...DARK_COLORS, ...dark } : { ...LIGHT_COLORS, ...light };
  const tones = {
    ...(isDark ? DARK_TONES : LIGHT_TONES),
    accent: { text: colors.accentText, tint: colors.accentTint, solid: colors.accent },
    neutral: { text: colors.secondary, tint: colors.inset, solid: colors.outline },
  };
  return { isDark, colors, tones };
}

// Paper's Babel plugin cannot map MD3DarkTheme to a module, so importing it would bundle all of Paper.
function buildPaperTheme({ isDark, colors }, isMotionReduced) {
  return {
    ...DefaultTheme,
    dark: isDark,
    animation: { scale: isMotionReduced ? 0 : 1 },
    fonts: PAPER_FONTS,
    colors: {
      ...DefaultTheme.colors,
      primary: colors.accent,
      onPrimary: colors.onAccent,
      background: colors.background,
      surface: colors.card,
      surfaceVariant: colors.inset,
      onSurface: colors.text,
      onSurfaceVariant: colors.secondary,
      outline: colors.border,
      error: colors.danger,
      backdrop: colors.backdrop,
    },
  };
}

/** Themes its children. `themeId` defaults to the member's shop theme. Nest it to force a scheme or a theme. */
export function ThemeProvider({ isDark, themeId, children }) {
  const memberThemeId = useSelector((state) => selectUser(state)?.themeId);
  const theme = useMemo(() => buildTheme(themeId ?? memberThemeId, isDark), [themeId, memberThemeId, isDark]);
  const isMotionReduced = useReducedMotion();
  const paperTheme = useMemo(() => buildPaperTheme(theme, isMotionReduced), [theme, isMotionReduced]);

  return (
    <ThemeContext value={theme}>
      <PaperThemeProvider theme={paperTheme}>{children}</PaperThemeProvider>
    </ThemeContext>
  );
}

/** Returns `{ isDark, colors, tones }`. */
export function useTheme() {
  return useContext(ThemeContext);
}
