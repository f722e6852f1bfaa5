import { matchCarriers } from '../../../domain/carrier/matchCarriers.js';
import { EASY_CARD, PHONE_ACCOUNT } from '../../support/carrierFixtures.js';

const OTHER_CARD = { cardType: '1K0001', hiddenId: '42', name: 'Other' };
const EASY_CARD_KEY = '1K0001:1578468138';

function buildCarrier(fields) {
  return {
    kind: 'transitCard',
    label: 'Commute',
    externalId: '999999',
    status: 'linking',
    platformKey: null,
    ...fields,
  };
}

test.each([
  ['its ID', { externalId: EASY_CARD.hiddenId }],
  ['its NFC tag', { nfcTagId: '2A83155E' }],
  ['its name', { label: EASY_CARD.name }],
  ['its ID after it had failed', { externalId: EASY_CARD.hiddenId, status: 'failed' }],
])('tells a carrier from another new one by %s', (_description, fields) => {
  const carrier = buildCarrier(fields);

  expect([...matchCarriers([carrier], [OTHER_CARD, EASY_CARD])]).toEqual([[EASY_CARD, carrier]]);
});

test('matches a link in progress to the only new carrier of its kind', () => {
  const carrier = buildCarrier();

  expect([...matchCarriers([carrier], [PHONE_ACCOUNT, EASY_CARD])]).toEqual([[EASY_CARD, carrier]]);
});

test('does not guess between two new carriers of the kind', () => {
  expect(matchCarriers([buildCarrier()], [OTHER_CARD, EASY_CARD]).size).toBe(0);
});

test('does not match a failed link by elimination', () => {
  expect(matchCarriers([buildCarrier({ status: 'failed' })], [EASY_CARD]).size).toBe(0);
});

test('does not take a removed carrier for an unrelated link in progress', () => {
  const removedCarrier = buildCarrier({ status: 'removed', platformKey: EASY_CARD_KEY });

  expect(matchCarriers([buildCarrier(), removedCarrier], [EASY_CARD]).get(EASY_CARD)).toBe(removedCarrier);
});

test.each([
  ['ID', { nfcTagId: '2A83155E' }],
  ['name', { label: EASY_CARD.name }],
])('lets a link in progress with the same %s replace a removed carrier', (_description, fields) => {
  const carrier = buildCarrier(fields);
  const removedCarrier = buildCarrier({ status: 'removed', platformKey: EASY_CARD_KEY });

  expect(matchCarriers([removedCarrier, carrier], [EASY_CARD]).get(EASY_CARD)).toBe(carrier);
});
