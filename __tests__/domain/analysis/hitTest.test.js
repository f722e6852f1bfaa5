import mapShapes from '../../../assets/mapShapes.generated.json' with { type: 'json' };
import { COUNTIES } from '../../../domain/districts/districts.js';
import { findShapeAt } from '../../../domain/footprint/hitTest.js';

const SHAPES = [
  { code: 'mainland', path: 'M0 0l30 0 0 30-30 0M10 10l0 10 10 0 0-10' },
  { code: 'enclave', path: 'M10 10l10 0 0 10-10 0' },
  { code: 'island', path: 'M60 0l1 0 0 1-1 0' },
];

test.each([
  ['inside a district', { x: 5, y: 15 }, 'mainland'],
  ['in an enclave', { x: 15, y: 15 }, 'enclave'],
  ['in the sea near an island', { x: 55, y: 4 }, 'island'],
  ['beyond the tolerance', { x: 60, y: 30 }, undefined],
])('resolves a point %s', (_description, point, expectedCode) => {
  expect(findShapeAt(SHAPES, point, 10)?.code).toBe(expectedCode);
});

test.each(COUNTIES)('finds each district of $nameEn at its label', ({ code: countyCode }) => {
  const { districts } = mapShapes[countyCode];

  const foundCodes = districts.map(({ x, y }) => findShapeAt(districts, { x, y }, 2)?.code);

  expect(foundCodes).toEqual(districts.map(({ code }) => code));
});
