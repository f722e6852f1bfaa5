/** Returns SVG path data for a barcode's `rows` of modules ("1" is black), at one unit per module. */
export function buildBarcodePath(rows) {
  return rows
    .flatMap((row, y) => [...row.matchAll(/1+/g)].map((run) => `M${run.index} ${y}h${run[0].length}v1H${run.index}z`))
    .join('');
}
