import { Buffer } from 'buffer';
import chardet from 'chardet';
import iconv from 'iconv-lite';

// The Ministry writes UTF-8 or Big5. A spreadsheet's "Unicode text" is UTF-16.
const ENCODINGS = ['UTF-8', 'Big5', 'UTF-16LE', 'UTF-16BE'];
const SAMPLE_BYTE_COUNT = 4096;

export function decodeText(bytes) {
  const match = chardet.analyse(bytes.subarray(0, SAMPLE_BYTE_COUNT)).find(({ name }) => ENCODINGS.includes(name));
  return iconv.decode(Buffer.from(bytes.buffer, bytes.byteOffset, bytes.byteLength), match?.name ?? 'UTF-8');
}
