import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Banner } from '../../components/Banner.js';
import { BarcodeScanner } from '../../components/BarcodeScanner.js';
import { Icon } from '../../components/Icon.js';
import { ListGroup } from '../../components/ListGroup.js';
import { Row } from '../../components/Row.js';
import { SectionHeader } from '../../components/SectionHeader.js';
import { Text } from '../../components/Text.js';
import { HEIGHTS, SPACING } from '../../constants/layout.js';
import { useTheme } from '../../contexts/ThemeContext.js';
import { parseBillBarcodes, parseBillSegment } from '../../domain/bills/billBarcodes.js';
import { isAmountEditable } from '../../domain/bills/billSchema.js';
import { AmountField } from './AmountField.js';

const BARCODE_TYPES = ['code39', 'code128'];

function SegmentRow({ index, text }) {
  const { t } = useTranslation('bills');
  const { tones } = useTheme();
  return (
    <Row accessible aria-live="polite" style={styles.segment}>
      <Icon name={text ? 'checkmark-circle' : 'ellipse-outline'} color={text ? tones.green.text : 'outline'} />
      <Text isMonospace={Boolean(text)} color={text ? 'text' : 'secondary'} style={styles.segmentText}>
        {text || t('scan.waiting', { number: index + 1 })}
      </Text>
    </Row>
  );
}

/** Collects a bill's three barcodes, in any order, into the `barcodes` and `amount` of `form`. */
export function ScannedBillFields({ form: { control, getValues, setValue }, billType }) {
  const { t } = useTranslation('bills');
  const barcodes = useWatch({ control, name: 'barcodes' });
  const scannedBill = parseBillBarcodes(barcodes);
  const scannedAmount = scannedBill?.amount;

  // This also runs on a return from typing, which shares the amount field.
  useEffect(() => {
    if (scannedAmount > 0) setValue('amount', String(scannedAmount), { shouldValidate: true });
    if (scannedAmount === 0) setValue('amount', '');
  }, [scannedAmount, setValue]);

  function setBarcodes(nextBarcodes) {
    setValue('barcodes', nextBarcodes, { shouldDirty: true });
  }

  function addBarcode(barcode) {
    const segment = parseBillSegment(barcode.text);
    // Several codes of one frame arrive before the next render, so `barcodes` can be stale.
    if (segment)
      setBarcodes(getValues('barcodes').map((text, index) => (index === segment.index ? segment.text : text)));
  }

  const restartAction = { label: t('scan.restart'), onPress: () => setBarcodes(barcodes.map(() => '')) };
  return (
    <>
      {!scannedBill && <BarcodeScanner barcodeTypes={BARCODE_TYPES} hint={t('scan.hint')} onScan={addBarcode} />}
      <SectionHeader title={t('scan.title')} action={barcodes.some(Boolean) && restartAction} />
      <ListGroup>
        {barcodes.map((text, index) => (
          <SegmentRow key={index} index={index} text={text} />
        ))}
      </ListGroup>
      {scannedBill?.isChecksumValid === false && (
        <Banner tone="orange" icon="warning-outline" message={t('scan.checksumMismatch')} />
      )}
      {scannedBill && <AmountField control={control} readOnly={!isAmountEditable({ billType, barcodes })} />}
    </>
  );
}

const styles = StyleSheet.create({
  segment: { minHeight: HEIGHTS.touchTarget, paddingHorizontal: SPACING.lg },
  segmentText: { flex: 1 },
});
