// The table is written by scripts/generateDistricts.js.
import { groupBy, keyBy } from 'es-toolkit';
import table from './districts.generated.json' with { type: 'json' };

/** The 22 cities and counties in their customary order, as `{ code, name, nameEn }`. */
export const COUNTIES = table.counties;

/** The 368 districts as `{ code, name, nameEn, countyCode, isUrban }`. The traditional 319 are those not urban. */
export const DISTRICTS = table.districts;

export const COUNTIES_BY_CODE = keyBy(COUNTIES, ({ code }) => code);
export const DISTRICTS_BY_CODE = keyBy(DISTRICTS, ({ code }) => code);
export const DISTRICTS_BY_COUNTY_CODE = groupBy(DISTRICTS, ({ countyCode }) => countyCode);
