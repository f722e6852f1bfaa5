/**
 * Validates each of `values` separately, so that an invalid one does not block the others.
 *
 * @returns The parsed `records`, and `rejections` as `{ index, message }`.
 */
export function parseBatch(schema, values) {
  const records = [];
  const rejections = [];
  values.forEach((value, index) => {
    const { success, data, error } = schema.safeParse(value);
    if (success) records.push(data);
    else rejections.push({ index, message: `${error.issues[0].path.join('.')}: ${error.issues[0].message}` });
  });
  return { records, rejections };
}
