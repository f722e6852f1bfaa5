import { storeDraws } from '../store/draws/thunks.js';
import { importInvoices } from '../store/invoices/thunks.js';
import { saveRecords } from '../store/records/thunks.js';
import { startSession } from '../store/session/thunks.js';
import { updateSettings } from '../store/settings.js';

/** Puts a started app into a known state, through the same thunks that the screens use. */
export function seedDevice({ session, settings = {}, draws = [], invoices = [], records = {} }) {
  return async (dispatch) => {
    dispatch(updateSettings(settings));
    if (session) await dispatch(startSession(session));
    await dispatch(storeDraws(draws));
    await dispatch(importInvoices(invoices));
    for (const [kind, recordsOfKind] of Object.entries(records)) await dispatch(saveRecords(kind, recordsOfKind));
  };
}
