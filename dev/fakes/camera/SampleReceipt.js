import { code39, drawingSVG, qrcode } from '@bwip-js/react-native';
import { useMemo } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { SvgXml } from 'react-native-svg';

function PrintedCode({ type, text, isDamaged }) {
  const xml = useMemo(() => (type === 'qr' ? qrcode : code39)({ text }, drawingSVG()), [type, text]);
  return (
    <View style={type === 'qr' ? styles.qr : styles.code39}>
      <SvgXml xml={xml} width="100%" height="100%" preserveAspectRatio="none" />
      {isDamaged && <View style={styles.stain} />}
    </View>
  );
}

export function SampleReceipt({ headings, details, barcodes }) {
  const headingStyles = [styles.storeName, styles.title, styles.number, styles.number];
  return (
    <View style={styles.paper} testID="sample-receipt" aria-hidden>
      {headings.map((heading, index) => (
        <Text key={heading} style={[styles.heading, headingStyles[index]]}>
          {heading}
        </Text>
      ))}
      <Text style={styles.details}>{details.join('\n')}</Text>
      <View style={styles.codes}>
        {barcodes.map((barcode) => (
          <PrintedCode key={barcode.text} {...barcode} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  paper: {
    width: 250,
    padding: 16,
    paddingBottom: 24,
    backgroundColor: '#EAE8E1',
    boxShadow: '0 10px 24px rgba(0, 0, 0, 0.4)',
    transform: [{ rotate: '-2deg' }],
  },
  heading: { color: '#1F1F1F', textAlign: 'center' },
  storeName: { fontSize: 15, fontWeight: '700' },
  title: { fontSize: 23, lineHeight: 29, fontWeight: '300' },
  number: { fontSize: 26, lineHeight: 31, fontWeight: '700' },
  details: { color: '#1F1F1F', fontSize: 11, lineHeight: 15, marginVertical: 4 },
  codes: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-around', rowGap: 20 },
  code39: { width: '100%', height: 30 },
  qr: { width: 92, height: 92 },
  stain: {
    position: 'absolute',
    left: -6,
    bottom: -6,
    width: 74,
    height: 70,
    maxHeight: '130%',
    borderRadius: 34,
    backgroundColor: '#B08D62',
  },
});
