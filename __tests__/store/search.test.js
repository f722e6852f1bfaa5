import { searchInvoices } from '../../store/invoices/search.js';
import { deleteInvoice, editInvoice, importInvoices } from '../../store/invoices/thunks.js';
import { saveRecords } from '../../store/records/thunks.js';
import { buildDraft, listNumbers, openTestStore } from '../support/testStore.js';

const INVOICE_ID = '11509-10_AB12345678';

let store;

async function searchNumbers(query) {
  return listNumbers(await store.dispatch(searchInvoices(query)));
}

beforeEach(async () => {
  store = await openTestStore();
  await store.dispatch(
    importInvoices([
      buildDraft({
        sellerId: '11111111',
        storeName: '臺灣咖啡館',
        note: 'Team lunch',
        items: [{ name: 'Ｌａｔｔｅ(大)' }],
      }),
      buildDraft({ number: 'CD00000000', date: '2025-03-05', items: [{ name: '美式咖啡' }] }),
    ]),
  );
});

test.each(['latte', 'ＬＡＴＴＥ', '（大）', '台灣', '  LUNCH ', 'ab-1234', '５６７８', '咖啡 latte'])(
  'the query "%s" finds only the matching invoice',
  async (query) => {
    expect(await searchNumbers(query)).toEqual(['AB12345678']);
  },
);

test.each([' ', '.*', 'null'])('the query "%s" finds nothing', async (query) => {
  expect(await searchNumbers(query)).toEqual([]);
});

test('lists the matches of all months, newest first', async () => {
  store = await store.restart();

  expect(await searchNumbers('咖啡')).toEqual(['AB12345678', 'CD00000000']);
});

test.each([
  ['an edited note', editInvoice(INVOICE_ID, { note: '巷口' })],
  ["the user's name for the store", saveRecords('sellerPreferences', [{ id: '11111111', storeName: '巷口' }])],
])('a repeated search finds %s', async (_description, thunk) => {
  await searchNumbers('巷口');

  await store.dispatch(thunk);

  expect(await searchNumbers('巷口')).toEqual(['AB12345678']);
});

test('does not find a deleted invoice', async () => {
  await store.dispatch(deleteInvoice(INVOICE_ID));

  expect(await searchNumbers('latte')).toEqual([]);
});
