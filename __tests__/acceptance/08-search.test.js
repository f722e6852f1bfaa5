import { screen } from '@testing-library/react-native';
import { fillField } from '../support/interactions.js';
import { renderApp } from '../support/renderApp.js';
import { buildInvoice } from '../support/sampleInvoices.js';

test('lists only the invoice whose items contain the keyword', async () => {
  await renderApp({
    invoices: [
      buildInvoice({ number: 'AB00000002', date: '2026-10-05', storeName: 'Bakery', items: [{ name: '肉桂捲' }] }),
      buildInvoice({ number: 'AB00000004', date: '2026-03-05', storeName: 'Cafe', items: [{ name: '大杯拿鐵' }] }),
    ],
  });

  await fillField('Search stores or items', '拿鐵');

  expect(await screen.findByText(/^1 invoice found/)).toBeOnTheScreen();
  expect(screen.getByText('Cafe')).toBeOnTheScreen();
  expect(screen.queryByText('Bakery')).not.toBeOnTheScreen();
});
