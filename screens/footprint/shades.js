export const SHADES = [
  { minVisitCount: 1, label: '1', opacity: 0.55 },
  { minVisitCount: 2, label: '2–9', opacity: 0.78 },
  { minVisitCount: 10, label: '10+', opacity: 1 },
];

/** Returns the `{ color, opacity }` of a district with `visitCount` visits. */
export function getShade({ colors, isDark }, visitCount = 0) {
  const shade = SHADES.findLast(({ minVisitCount }) => visitCount >= minVisitCount);
  if (!shade) return { color: colors.outline, opacity: isDark ? 0.36 : 0.24 };
  return { color: isDark ? colors.accentText : colors.accent, opacity: shade.opacity };
}
