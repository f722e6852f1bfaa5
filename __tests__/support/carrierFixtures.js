import { FAKE_VERIFY_CODE } from '../../dev/demo/verifyCode.js';
import { getTaipeiDate } from '../../domain/dates.js';

export const TODAY = getTaipeiDate(Date.now());
export const EASY_CARD = { cardType: '1K0001', hiddenId: '1578468138', name: 'EasyCard' };
export const PHONE_ACCOUNT = { cardType: 'EJ0030', hiddenId: '0912345678', name: 'Phone' };

let barcodeCount = 0;

/** Returns a barcode that no other test of this file has used, so that its account on the fake platform is empty. */
export function createBarcode() {
  barcodeCount += 1;
  return `/T+${String(barcodeCount).padStart(5, '0')}`;
}

export function buildPlatformInvoice(fields) {
  return {
    number: 'AB12345678',
    date: TODAY,
    amount: 65,
    sellerId: '12345675',
    storeName: '晨光咖啡股份有限公司',
    items: [{ name: '拿鐵', qty: 1, unitPrice: 65, amount: 65 }],
    ...fields,
  };
}

/** Registers a member on a `startTestServer` and verifies a new barcode. `account` is its state on the fake platform. */
export async function registerCarrierMember(server, { carriers = [], invoices = [] } = {}) {
  const member = await server.registerMember();
  const code = createBarcode();
  const account = Object.assign(server.platform.controls.api.getAccount(code), { carriers, invoices });
  await member.put('/mobile-barcode', { code, verifyCode: FAKE_VERIFY_CODE });
  return {
    ...member,
    code,
    account,
    getBarcode: async () => (await member.get('/mobile-barcode')).body.mobileBarcode,
    listCarriers: async () => (await member.get('/carriers')).body.carriers,
  };
}

/** Registers a member on a `startServerProcess` and verifies a barcode. Returns the session. */
export async function registerCarrierSession(server, { code = createBarcode(), ...platformAccount } = {}) {
  const session = await server.registerMember();
  const { token } = session;
  await server.sendRequest('PUT', '/mobile-barcode', { token, body: { code } });
  await server.sendRequest('POST', '/dev/platform-account', { token, body: platformAccount });
  await server.sendRequest('PUT', '/mobile-barcode', { token, body: { code, verifyCode: FAKE_VERIFY_CODE } });
  await server.runJobs();
  return session;
}
