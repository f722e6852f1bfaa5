import { chunk, minBy } from 'es-toolkit';

/** Converts a generated path, in which each ring is "M x y l dx dy …", to arrays of absolute `{ x, y }` vertices. */
export function parseRings(path) {
  return (path.match(/M[^M]+/g) ?? []).map((ringText) => {
    let vertex = { x: 0, y: 0 };
    return chunk(ringText.match(/-?\d+/g).map(Number), 2).map(([deltaX, deltaY]) => {
      vertex = { x: vertex.x + deltaX, y: vertex.y + deltaY };
      return vertex;
    });
  });
}

/** Ray casting with the even-odd rule, so that a hole is outside. */
export function containsPoint(rings, { x, y }) {
  const crossedEdges = rings.flatMap((ring) =>
    ring.filter((end, index) => {
      const start = ring.at(index - 1);
      if (start.y > y === end.y > y) return false;
      return x < start.x + ((y - start.y) / (end.y - start.y)) * (end.x - start.x);
    }),
  );
  return crossedEdges.length % 2 === 1;
}

export function getDistance(first, second) {
  return Math.hypot(first.x - second.x, first.y - second.y);
}

/**
 * Returns the one of `shapes` whose `path` contains `point`. An island is too small to tap, so a point in the sea
 * gives the shape with the nearest vertex within `tolerance`, or else undefined.
 */
export function findShapeAt(shapes, point, tolerance) {
  const outlines = shapes.map((shape) => ({ shape, rings: parseRings(shape.path) }));
  const containingOutline = outlines.find(({ rings }) => containsPoint(rings, point));
  if (containingOutline) return containingOutline.shape;

  const candidates = outlines
    .flatMap(({ shape, rings }) => rings.flat().map((vertex) => ({ shape, distance: getDistance(vertex, point) })))
    .filter(({ distance }) => distance <= tolerance);
  return minBy(candidates, ({ distance }) => distance)?.shape;
}
