// `editTimes` records when the user last set each field. Only those fields compete by time in a merge.
import { mapValues, pick, pickBy } from 'es-toolkit';
import { getEarliestTimestamp, getEditTimestamp, getLatestTimestamp } from '../sync/timestamps.js';
import { createInvoice, hasValue } from './invoice.js';
import { EDITABLE_FIELDS } from './schema.js';

/** Returns the editable fields of `invoice` that have a value. */
export function pickEditableValues(invoice) {
  return pickBy(pick(invoice, EDITABLE_FIELDS), hasValue);
}

/** Applies the user's `changes`. Every edit also sets `deletedAt`, so that it overrides an earlier deletion. */
export function applyEdit(invoice, changes, now) {
  const editedFields = { deletedAt: null, ...changes };
  const updatedAt = getEditTimestamp(invoice.updatedAt, now);
  const editTimes = { ...invoice.editTimes, ...mapValues(editedFields, () => updatedAt) };
  return { ...invoice, ...editedFields, updatedAt, editTimes };
}

/** Marks an invoice as added by the user. Unlike an import, it overrides an earlier deletion. It blanks no field. */
export function markAddedByUser(invoice, now) {
  const editTimes = pickBy(invoice.editTimes, (_editTime, field) => hasValue(invoice[field]));
  return applyEdit({ ...invoice, editTimes }, {}, now);
}

/**
 * Completes an uploaded invoice and clamps its times to `now`. An `updatedAt` that neither `createdAt` nor
 * `editTimes` accounts for counts as an edit of every field that has a value.
 */
export function createUploadedInvoice(draft, now) {
  const invoice = createInvoice(draft, draft.updatedAt ?? now);
  const isEditUnlisted =
    draft.updatedAt > getLatestTimestamp(draft.createdAt ?? '', ...Object.values(invoice.editTimes));
  const unlistedFields = isEditUnlisted ? { deletedAt: null, ...pickEditableValues(invoice) } : {};
  const editTimes = { ...invoice.editTimes, ...mapValues(unlistedFields, () => draft.updatedAt) };

  invoice.createdAt = getEarliestTimestamp(invoice.createdAt, now);
  invoice.editTimes = mapValues(editTimes, (editTime) => getEarliestTimestamp(editTime, now));
  invoice.updatedAt = getLatestTimestamp(invoice.createdAt, ...Object.values(invoice.editTimes));
  return invoice;
}
