// The library calls these components as plain functions, so they cannot use hooks or be compiled by React Compiler.
'use no memo';

import { FlexWidget, SvgWidget, TextWidget } from 'react-native-android-widget';
import { FIXED_COLORS, LIGHT_COLORS } from '../constants/colors.js';
import { RADII, SPACING } from '../constants/layout.js';
import { buildBarcodePath } from '../domain/barcodePath.js';

const PADDING = SPACING.sm;
const TITLE_HEIGHT = 24;
const NUMBER_HEIGHT = 20;
const MIN_BARCODE_SIZE = 24;

function buildSvg(rows, { width, height }) {
  return (
    `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" ` +
    `viewBox="0 0 ${rows[0].length} ${rows.length}" preserveAspectRatio="none">` +
    `<path fill="${FIXED_COLORS.black}" d="${buildBarcodePath(rows)}"/></svg>`
  );
}

function Modules({ rows, width, height }) {
  const size = { width: Math.max(width, MIN_BARCODE_SIZE), height: Math.max(height, MIN_BARCODE_SIZE) };
  return <SvgWidget svg={buildSvg(rows, size)} style={size} />;
}

function Barcode({ barcode: { text, rows }, width, height }) {
  if (rows.length > 1) return <Modules rows={rows} width={Math.min(width, height)} height={Math.min(width, height)} />;
  return (
    <FlexWidget style={styles.linearBarcode}>
      <Modules rows={rows} width={width} height={height - PADDING - NUMBER_HEIGHT} />
      <TextWidget text={text} maxLines={1} allowFontScaling={false} style={styles.number} />
    </FlexWidget>
  );
}

/** Both Android home-screen widgets. `size` is the widget's `{ width, height }` in dp. */
export function BarcodeWidget({ payload: { title, color, url, barcode, emptyMessage }, size }) {
  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: url }}
      accessibilityLabel={`${title} ${barcode?.text ?? emptyMessage}`}
      style={{ ...styles.frame, backgroundColor: color }}
    >
      <TextWidget text={title} maxLines={1} truncate="END" allowFontScaling={false} style={styles.title} />
      <FlexWidget style={styles.panel}>
        {barcode ? (
          <Barcode
            barcode={barcode}
            width={size.width - 2 * PADDING}
            height={size.height - 2 * PADDING - TITLE_HEIGHT}
          />
        ) : (
          <TextWidget text={emptyMessage} style={styles.emptyMessage} />
        )}
      </FlexWidget>
    </FlexWidget>
  );
}

const styles = {
  frame: { width: 'match_parent', height: 'match_parent', padding: PADDING, borderRadius: RADII.group },
  title: {
    height: TITLE_HEIGHT,
    paddingHorizontal: PADDING,
    fontSize: 14,
    fontWeight: '600',
    color: FIXED_COLORS.white,
  },
  panel: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    width: 'match_parent',
    borderRadius: RADII.tile,
    backgroundColor: FIXED_COLORS.white,
  },
  linearBarcode: { alignItems: 'center', paddingTop: PADDING },
  number: { height: NUMBER_HEIGHT, fontSize: 14, color: FIXED_COLORS.black },
  emptyMessage: { padding: PADDING, fontSize: 13, textAlign: 'center', color: LIGHT_COLORS.secondary },
};
