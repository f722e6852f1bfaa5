/** Splits the result of a query with `limit pageSize + 1`. The cursor is the ID of the page's last row, or null at the end. */
export function buildPage(rows, pageSize) {
  const pageRows = rows.slice(0, pageSize);
  return { pageRows, nextCursor: rows.length > pageSize ? pageRows.at(-1).id : null };
}
