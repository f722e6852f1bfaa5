import { DARK_COLORS, DARK_TONES, LIGHT_COLORS, LIGHT_TONES } from '../../../constants/colors.js';
import { THEMES } from '../../../constants/themes.js';
import { SHOP_THEME_IDS } from '../../../domain/rewards/catalog.js';
import { DEFAULT_THEME_ID } from '../../../domain/rewards/shop.js';

const MIN_CONTRAST = 4.5;
const PALETTES = Object.entries(THEMES).flatMap(([themeId, { light, dark }]) => [
  { name: `${themeId} light`, colors: { ...LIGHT_COLORS, ...light }, tones: LIGHT_TONES },
  { name: `${themeId} dark`, colors: { ...DARK_COLORS, ...dark }, tones: DARK_TONES },
]);

/** The relative luminance of WCAG 2. */
function getLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5]
    .map((index) => parseInt(hexColor.slice(index, index + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(colorPair) {
  const luminances = colorPair.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test('has colours for exactly the themes that a catalog can sell', () => {
  expect(Object.keys(THEMES)).toEqual([DEFAULT_THEME_ID, ...SHOP_THEME_IDS]);
});

test.each(PALETTES)('$name keeps a contrast of 4.5 for text on every surface', ({ colors, tones }) => {
  const textColors = [
    colors.text,
    colors.secondary,
    colors.accentText,
    ...Object.values(tones).map(({ text }) => text),
  ];
  const surfaceColors = [colors.background, colors.card, colors.inset, colors.accentTint];
  const colorPairs = [
    [colors.onAccent, colors.accent],
    ...textColors.flatMap((textColor) => surfaceColors.map((surfaceColor) => [textColor, surfaceColor])),
    ...Object.values(tones).map(({ tint }) => [colors.secondary, tint]),
  ];

  expect(colorPairs.filter((colorPair) => getContrast(colorPair) < MIN_CONTRAST)).toEqual([]);
});
