import { identity } from 'es-toolkit';
import mapShapes from '../../../assets/mapShapes.generated.json' with { type: 'json' };
import { DISTRICTS, DISTRICTS_BY_COUNTY_CODE } from '../../../domain/districts/districts.js';
import { buildFootprint, countFirstVisits } from '../../../domain/footprint/footprint.js';
import { buildInvoices } from '../../support/spendingFixtures.js';

const DAAN = '63000030';
const BANQIAO = '65000010';

test.each([
  ['an online seller', { category: 'onlineShopping' }, { remoteCount: 1 }],
  ['a utility', { category: 'utilities' }, { remoteCount: 1 }],
  ['a telecom bill', { category: 'telecom' }, { remoteCount: 1 }],
  ['a cross-border purchase', { currency: 'USD' }, { remoteCount: 1 }],
  ['a missing district', { districtCode: null }, { unknownCount: 1 }],
  ['an invalid district code', { districtCode: 'constructor' }, { unknownCount: 1 }],
  ['a void invoice', { isVoid: true }, {}],
])('%s stays off the map', (_description, fields, expectedCounts) => {
  const footprint = buildFootprint(buildInvoices([{ districtCode: DAAN, ...fields }]), identity);

  expect(footprint).toEqual({ visitsByDistrict: {}, remoteCount: 0, unknownCount: 0, ...expectedCounts });
});

test('a district is new only in the month of its first visit', () => {
  const invoices = buildInvoices([
    { districtCode: BANQIAO },
    { districtCode: DAAN },
    { districtCode: DAAN, date: '2025-09-30' },
  ]);

  const { visitsByDistrict } = buildFootprint(invoices, identity);

  expect(countFirstVisits(DISTRICTS, visitsByDistrict, '2025-10')).toBe(1);
});

test.each([['nation', DISTRICTS], ...Object.entries(DISTRICTS_BY_COUNTY_CODE)])(
  'map %s has a shape for each of its districts',
  (mapId, districts) => {
    const drawnCodes = mapShapes[mapId].districts.filter(({ path }) => path !== '').map(({ code }) => code);

    expect(drawnCodes.sort()).toEqual(districts.map(({ code }) => code));
  },
);
