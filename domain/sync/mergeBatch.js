/**
 * Merges `incomingRecords`, which may repeat an ID, into `storedRecords`, and returns the new and changed records.
 *
 * @param merge `(stored, incoming) => merged`; returns `stored` itself when `incoming` changes nothing.
 */
export function mergeBatch(storedRecords, incomingRecords, merge) {
  const storedById = new Map(storedRecords.map((record) => [record.id, record]));
  const changedById = new Map();
  for (const incoming of incomingRecords) {
    const current = changedById.get(incoming.id) ?? storedById.get(incoming.id);
    const merged = current ? merge(current, incoming) : incoming;
    if (merged !== current) changedById.set(merged.id, merged);
  }
  return [...changedById.values()];
}
