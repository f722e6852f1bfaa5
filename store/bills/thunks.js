import { billsApi } from './api.js';

/** Records that the member linked a carrier for a paid bill. Rejects with `{ code }`. */
export function markBillInvoiceLinked(billId) {
  return (dispatch) => dispatch(billsApi.endpoints.markInvoiceLinked.initiate(billId)).unwrap();
}
