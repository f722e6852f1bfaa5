import { clamp, sumBy } from 'es-toolkit';

const LATIN_WIDTH_EM = 0.58;
const LINE_HEIGHT_EM = 1.15;

/**
 * Keeps those of `labels` (`{ text, x, y }`, most important first) that overlap no earlier one, and moves each inside
 * the map.
 */
export function layOutLabels(labels, { fontSize, mapWidth }) {
  const visibleLabels = [];
  for (const label of labels) {
    const halfWidth =
      (sumBy([...label.text], (character) => (character < '\u2E80' ? LATIN_WIDTH_EM : 1)) * fontSize) / 2;
    const x = clamp(label.x, halfWidth, mapWidth - halfWidth);
    const hasOverlap = visibleLabels.some(
      (other) =>
        Math.abs(other.x - x) < other.halfWidth + halfWidth + fontSize / 2 &&
        Math.abs(other.y - label.y) < fontSize * LINE_HEIGHT_EM,
    );
    if (!hasOverlap) visibleLabels.push({ ...label, x, halfWidth });
  }
  return visibleLabels;
}
