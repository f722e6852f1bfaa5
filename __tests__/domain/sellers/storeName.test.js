import { storeNameSchema } from '../../../domain/invoices/schema.js';
import { findIndustryCategory } from '../../../domain/sellers/industryCategory.js';
import { getStoreName, parseLegalName } from '../../../domain/sellers/storeName.js';

test.each([
  ['全家便利商店股份有限公司蘇澳聖湖分公司', '全家 蘇澳聖湖店'],
  ['統一超商股份有限公司台北縣第３２５分公司', '7-ELEVEN'],
  ['全家便利商店股份有限公司南投縣第一一O分公司', '全家'],
  ['和德昌股份有限公司台北館前門市部', '麥當勞 台北館前店'],
  ['晨光咖啡（股）公司 永康店', '晨光咖啡 永康店'],
  ['好鄰超市股份有限公司新店分公司', '好鄰超市 新店'],
  ['香港商小島有限公司台灣分公司', '香港商小島'],
  ['原味商行', '原味商行'],
  ['　', null],
  [undefined, null],
])('the store name of %s is %s', (legalName, expectedName) => {
  expect(getStoreName(legalName)).toBe(expectedName);
});

test('the headquarters ID decides the brand', () => {
  expect(parseLegalName('某某零售股份有限公司中壢分公司', '22853565').brand).toBe('OK mart');
});

test('an overlong legal name gives a valid store name', () => {
  const storeName = getStoreName(`${'𠮷'.repeat(80)}有限公司${'長'.repeat(80)}分公司`);

  expect(storeNameSchema.parse(storeName)).toBe(storeName);
});

test.each([
  ['471112', 'convenienceStore'],
  ['471999', 'generalRetail'],
  ['471912', 'supermarket'],
  ['551011', 'travel'],
  ['011100', null],
  ['', null],
])('the category of industry code "%s" is %s', (industryCode, expectedCategory) => {
  expect(findIndustryCategory(industryCode)).toBe(expectedCategory);
});
