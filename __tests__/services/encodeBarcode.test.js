import bwipjs from '@bwip-js/react-native';
import { chunk } from 'es-toolkit';
import { encodeBarcode } from '../../services/encodeBarcode.js';

test.each([
  ['code39', '/AB+1-.Z'],
  ['code128', 'Card 8800123456789012'],
  ['ean13', '2901234567896'],
])('the %s modules of "%s" have the widths that bwip-js encodes', (symbology, text) => {
  const [{ sbs: expectedWidths }] = bwipjs.raw(symbology, text, {});

  const [modules] = encodeBarcode(symbology, text);

  const widths = modules
    .match(/0+|1+/g)
    .slice(1, -1)
    .map((run) => run.length);
  // Code 39 ends with a space, which is part of the quiet zone here.
  expect(widths).toEqual(symbology === 'code39' ? [...expectedWidths].slice(0, -1) : [...expectedWidths]);
});

test.each(['20481', '日日會員:20481', 'https://example.com/members/20481?card=8800123456789012'])(
  'the QR modules of "%s" are those that bwip-js encodes',
  (text) => {
    const [{ pixs, pixx: size }] = bwipjs.raw('qrcode', text, {});

    const rows = encodeBarcode('qr', text);

    expect(rows.slice(4, -4).map((row) => row.slice(4, -4))).toEqual(chunk(pixs, size).map((row) => row.join('')));
  },
);
