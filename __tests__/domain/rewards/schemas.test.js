import { catalogSchema } from '../../../domain/rewards/catalog.js';
import { deliverySchema } from '../../../domain/rewards/orders.js';
import { referralSchema } from '../../../domain/rewards/referrals.js';
import { DELIVERY } from '../../support/rewards.js';

const TEXT = { 'zh-TW': '文字', en: 'Text' };
const EMPTY_CATALOG = { titles: [], tasks: [], offers: [], shopItems: [] };
const TASK = { id: 'task', kind: 'invoice', title: TEXT, target: 1, rewardCoins: 1 };
const ITEM = { id: 'item', kind: 'exportService', name: TEXT, description: TEXT, priceCoins: 1 };
const OFFER = {
  id: 'offer',
  title: TEXT,
  description: TEXT,
  merchantName: TEXT,
  merchantCategory: 'drinks',
  expiresAt: '2027-01-31',
  code: 'CODE',
};

test.each([
  'a0b1c2d3e4',
  ' A0B1C-2D3E4 ',
  'Ａ０Ｂ１Ｃ２Ｄ３Ｅ４',
  'AOBlC2D3E4',
  '輸入我的邀請碼 A0B1C2D3E4，就送 30 金幣！',
])('reads the referral code %j', (code) => {
  expect(referralSchema.parse({ code })).toEqual({ code: 'A0B1C2D3E4' });
});

test.each([
  ['phone', '０９１２－３４５－６７８', '0912345678'],
  ['phone', '+886 912 345 678', '0912345678'],
  ['phone', '(02) 2345-6789', '0223456789'],
  ['postalCode', '１０６－４０９', '106409'],
  ['address', '臺北市大安區\n示範路１號\u001b', '臺北市大安區 示範路1號'],
  ['recipientName', '𠮷', '𠮷'],
])('normalizes the %s %j', (field, text, expectedText) => {
  expect(deliverySchema.parse({ ...DELIVERY, [field]: text })[field]).toBe(expectedText);
});

test.each([
  ['recipientName', '  ', 'RECIPIENT_REQUIRED'],
  ['phone', '2345-6789', 'DELIVERY_PHONE_INVALID'],
  ['postalCode', '1064', 'POSTAL_CODE_INVALID'],
  ['address', '臺北市', 'ADDRESS_INCOMPLETE'],
])('refuses the %s %j', (field, text, expectedCode) => {
  expect(deliverySchema.safeParse({ ...DELIVERY, [field]: text }).error.issues[0].message).toBe(expectedCode);
});

test.each(['2027-01-31', '116/1/31'])('reads the catalog deadline %s as the end of that day in Taipei', (expiresAt) => {
  const { offers } = catalogSchema.parse({ ...EMPTY_CATALOG, offers: [{ ...OFFER, expiresAt }] });

  expect(offers[0].expiresAt).toBe('2027-01-31T15:59:59.999Z');
});

test.each([
  ['a missing translation', { tasks: [{ ...TASK, title: { en: 'Text' } }] }, 'tasks.0.title.zh-TW'],
  ['a duplicate ID', { tasks: [TASK, TASK] }, 'tasks.1.id'],
  ['an unknown title', { tasks: [{ ...TASK, rewardTitle: 'unknown' }] }, 'tasks.0.rewardTitle'],
  ['a misspelled field', { tasks: [{ ...TASK, endsDate: '2027-01-31' }] }, 'tasks.0'],
  ['an ambiguous date', { offers: [{ ...OFFER, expiresAt: '01/02/2027' }] }, 'offers.0.expiresAt'],
  ['an offer with no way to use it', { offers: [{ ...OFFER, code: undefined }] }, 'offers.0'],
  ['a link that is not https', { offers: [{ ...OFFER, url: 'tel:0912345678' }] }, 'offers.0.url'],
  ['a negative price', { shopItems: [{ ...ITEM, priceCoins: -1 }] }, 'shopItems.0.priceCoins'],
  ['an unknown theme', { shopItems: [{ ...ITEM, kind: 'theme', themeId: 'unknown' }] }, 'shopItems.0.themeId'],
  ['goods without a supply', { shopItems: [{ ...ITEM, kind: 'goods', artwork: 'mug' }] }, 'shopItems.0.totalSupply'],
])('reports the path of %s in a catalog', (_description, sections, expectedPath) => {
  const { error } = catalogSchema.safeParse({ ...EMPTY_CATALOG, ...sections });

  expect(error.issues.map(({ path }) => path.join('.'))).toEqual([expectedPath]);
});
