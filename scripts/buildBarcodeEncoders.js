// Metro does not tree-shake, and would bundle all of bwip-js's more than 100 symbologies. This keeps the four in use.
import { build } from 'esbuild';

await build({
  stdin: { contents: "export { code128, code39, ean13, qrcode } from '@bwip-js/react-native';", resolveDir: '.' },
  bundle: true,
  format: 'esm',
  outfile: 'services/barcodeEncoders.generated.js',
});
