import { Platform } from 'react-native';

// Inter has no Chinese glyphs, so Chinese text falls back to the system font at the same weight.
export const FONT_FAMILY = 'Inter';
export const MONOSPACE_FAMILY = Platform.select({ ios: 'Menlo', default: 'monospace' });

export const MAX_FONT_SCALE = 2;
const MAX_LARGE_FONT_SCALE = 1.3;

export const TEXT_VARIANTS = {
  display: { fontSize: 32, lineHeight: 40, fontWeight: '700', letterSpacing: -0.8, maxScale: MAX_LARGE_FONT_SCALE },
  tabTitle: { fontSize: 28, lineHeight: 36, fontWeight: '700', letterSpacing: -0.6, maxScale: MAX_LARGE_FONT_SCALE },
  headline: { fontSize: 20, lineHeight: 27, fontWeight: '700', letterSpacing: -0.3, maxScale: 1.5 },
  title: { fontSize: 17, lineHeight: 23, fontWeight: '600', maxScale: 1.7 },
  body: { fontSize: 15, lineHeight: 21, fontWeight: '500', maxScale: MAX_FONT_SCALE },
  paragraph: { fontSize: 15, lineHeight: 22, fontWeight: '400', maxScale: MAX_FONT_SCALE },
  section: { fontSize: 13, lineHeight: 18, fontWeight: '600', maxScale: MAX_FONT_SCALE },
  footnote: { fontSize: 13, lineHeight: 19, fontWeight: '400', maxScale: MAX_FONT_SCALE },
  caption: { fontSize: 12, lineHeight: 17, fontWeight: '400', maxScale: MAX_FONT_SCALE },
};
