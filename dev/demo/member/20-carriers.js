import { getTaipeiDate } from '../../../domain/dates.js';
import { buildDemoCloudInvoices, DEMO_BARCODE, DEMO_CARRIERS } from '../cloudInvoices.js';
import { FAKE_VERIFY_CODE } from '../verifyCode.js';

/** Sets the barcode, links three carriers, leaves a fourth failed, and queues the first import. */
export default async function seedCarriers({ app, api }) {
  if (!app.capabilities.carrier) {
    await api.put('/mobile-barcode', { code: DEMO_BARCODE });
    return;
  }
  const [transitCard, creditCard] = DEMO_CARRIERS;
  const account = app.platform.controls.api.getAccount(DEMO_BARCODE);
  account.verifyCode = FAKE_VERIFY_CODE;
  account.carriers = [transitCard];
  await api.put('/mobile-barcode', { code: DEMO_BARCODE, verifyCode: FAKE_VERIFY_CODE });

  await api.post('/carriers', { kind: 'creditCard', label: creditCard.name, externalId: '0937' });
  account.carriers = [...DEMO_CARRIERS];
  account.invoices = buildDemoCloudInvoices(getTaipeiDate(Date.now()));
  const emailCarrier = { kind: 'crossBorderEmail', label: '境外網購', externalId: 'demo@piaoji.example' };
  const { body } = await api.post('/carriers', emailCarrier);
  await api.post(`/carriers/${body.id}/confirm`);
}
