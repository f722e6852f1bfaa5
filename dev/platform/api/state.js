import { FAKE_VERIFY_CODE } from '../../demo/verifyCode.js';

/** What the platform's documentation leaves open. Tests run the client under each alternative. */
const DEFAULT_BEHAVIOR = {
  pageSize: 100,
  hasRowsWith996: true,
  hasStringScalars: false,
  has1900BasedDates: false,
  masksDonatedNumbers: true,
  rejectsCrossMonthRange: true,
  rejectsStaleTimestamp: true,
};

/**
 * Creates the state of the fake API, which is also `platform.controls.api`. An invoice is an invoice draft with an
 * optional `sellerAddress`; one in an account can name its carrier with `cardType` and `hiddenId`.
 */
export function createApiState() {
  const accounts = new Map();
  const paperInvoices = new Map();

  const state = {
    behavior: { ...DEFAULT_BEHAVIOR },
    faults: [],
    /** The number of requests received, by action. */
    requestCounts: {},

    /** Every barcode exists. Returns its mutable `{ verifyCode, carriers: [{ cardType, hiddenId, name }], invoices }`. */
    getAccount(barcode) {
      if (!accounts.has(barcode)) accounts.set(barcode, { verifyCode: FAKE_VERIFY_CODE, carriers: [], invoices: [] });
      return accounts.get(barcode);
    },

    /** Makes invoices, each with a `randomCode`, available to qryInvDetail. */
    addPaperInvoices(invoices) {
      for (const invoice of invoices) paperInvoices.set(invoice.number, invoice);
    },

    findPaperInvoice: (number) => paperInvoices.get(number),

    /**
     * Fails `count` requests, of `action` if given, after letting `skipCount` succeed.
     *
     * @param {number | 'http429' | 'http502' | 'timeout'} fault A number is a code in the response body.
     */
    injectFault(fault, { action, count = 1, skipCount = 0 } = {}) {
      state.faults.push({ fault, action, count, skipCount });
    },

    takeFault(action) {
      const entry = state.faults.find((candidate) => candidate.count > 0 && (candidate.action ?? action) === action);
      if (!entry) return null;
      if (entry.skipCount > 0) {
        entry.skipCount -= 1;
        return null;
      }
      entry.count -= 1;
      return entry.fault;
    },

    /** Restores the default behaviour and clears faults and counters. Accounts and invoices stay. */
    resetBehavior() {
      Object.assign(state, { behavior: { ...DEFAULT_BEHAVIOR }, faults: [], requestCounts: {} });
    },
  };
  return state;
}
