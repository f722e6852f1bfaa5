import { deflateSync } from 'node:zlib';
import { chunk } from 'es-toolkit';

const COLUMN_COUNT = 6;
const NUMBERS_PER_PAGE = COLUMN_COUNT * 60;

// Objects 1 to 3 are the catalog, the page tree and the font. Each page then has a page and a content object.
const FIRST_PAGE_OBJECT_NUMBER = 4;

function renderPageObjects(texts, pageIndex) {
  const operators = texts.map((text, index) => {
    const [x, y] = [40 + (index % COLUMN_COUNT) * 88, 800 - Math.floor(index / COLUMN_COUNT) * 12];
    return `BT /F1 10 Tf ${x} ${y} Td (${text}) Tj ET`;
  });
  const stream = deflateSync(operators.join('\n')).toString('latin1');
  return [
    `<< /Type /Page /Parent 2 0 R /Contents ${FIRST_PAGE_OBJECT_NUMBER + pageIndex * 2 + 1} 0 R >>`,
    `<< /Length ${stream.length} /Filter /FlateDecode >>\nstream\n${stream}\nendstream`,
  ];
}

/** Renders a PDF in which each of `pages`, an array of ASCII texts, is a grid. */
export function renderPdf(pages) {
  const pageReferences = pages.map((_texts, index) => `${FIRST_PAGE_OBJECT_NUMBER + index * 2} 0 R`);
  const objects = [
    '<< /Type /Catalog /Pages 2 0 R >>',
    `<< /Type /Pages /Count ${pages.length} /Kids [${pageReferences.join(' ')}]
        /MediaBox [0 0 595 842] /Resources << /Font << /F1 3 0 R >> >> >>`,
    '<< /Type /Font /Subtype /Type1 /BaseFont /Courier >>',
    ...pages.flatMap(renderPageObjects),
  ];

  let body = '%PDF-1.4\n';
  let crossReferences = `xref\n0 ${objects.length + 1}\n0000000000 65535 f \n`;
  objects.forEach((object, index) => {
    crossReferences += `${String(body.length).padStart(10, '0')} 00000 n \n`;
    body += `${index + 1} 0 obj\n${object}\nendobj\n`;
  });
  const trailer = `trailer\n<< /Size ${objects.length + 1} /Root 1 0 R >>\nstartxref\n${body.length}\n%%EOF\n`;
  return Buffer.from(body + crossReferences + trailer, 'latin1');
}

export function renderNumbersPdf(numbers) {
  return renderPdf(chunk(numbers, NUMBERS_PER_PAGE));
}
