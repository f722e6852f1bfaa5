// The invented stores behind the demo invoices, the fake tax registry and the fake platform.
import { findDistrictCode } from '../../domain/districts/findDistrictCode.js';
import { findIndustryCategory } from '../../domain/sellers/industryCategory.js';
import { DEMO_BRANDS, DEMO_TRIPS } from './brands.js';

const FIRST_SELLER_ID = 12_345_675;
const SELLER_ID_STEP = 701_090;
const ROADSIDE_BRAND_IDS = ['convenienceStore', 'diner', 'teaShop', 'cafe'];

const homeBranches = Object.entries(DEMO_BRANDS).flatMap(([brandId, { branches }]) =>
  Object.entries(branches).map(([branchName, address]) => ({ brandId, branchName, address, tripDay: null })),
);

const tripBranches = Object.entries(DEMO_TRIPS).flatMap(([tripDay, streets]) =>
  streets.map((street, index) => ({
    brandId: ROADSIDE_BRAND_IDS[index],
    branchName: street.slice(3, 5),
    address: `${street}${18 + index * 23}號`,
    tripDay,
  })),
);

function buildSeller({ brandId, branchName, address, tripDay }, index) {
  const { name, industryCode, prices } = DEMO_BRANDS[brandId];
  return {
    sellerId: String(FIRST_SELLER_ID + index * SELLER_ID_STEP),
    brandId,
    name: branchName ? `${name} ${branchName}店` : name,
    legalName: `${name}股份有限公司${branchName && `${branchName}分公司`}`,
    address,
    industryCode,
    category: findIndustryCategory(industryCode),
    districtCode: findDistrictCode(address),
    items: Object.entries(prices).map(([itemName, unitPrice]) => ({ name: itemName, unitPrice })),
    tripDay,
  };
}

/** The branches near the demo member's home come first; the first is 晨光咖啡 永康店, seller ID 12345675. */
export const DEMO_SELLERS = [...homeBranches, ...tripBranches].map(buildSeller);

export const HOME_SELLERS = DEMO_SELLERS.filter(({ tripDay }) => tripDay === null);
