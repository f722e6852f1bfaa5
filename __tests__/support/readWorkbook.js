// The bundled build, because the React Native presets resolve a dependency of the default one to untranspiled ESM.
import ExcelJS from 'exceljs/dist/exceljs.bare.js';

/** Reads the first sheet of an .xlsx file with exceljs, as one object a row, keyed by the header. */
export async function readWorkbookRows(bytes) {
  const workbook = await new ExcelJS.Workbook().xlsx.load(Buffer.from(bytes));
  const [header, ...rows] = workbook.worksheets[0].getSheetValues().slice(1);
  return rows.map((row) => Object.fromEntries(header.flatMap((title, index) => [[title, row[index] ?? null]])));
}
