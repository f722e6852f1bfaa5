import { useEffect, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Banner } from '../../components/Banner.js';
import { BarcodeScanner } from '../../components/BarcodeScanner.js';
import { DetailRow } from '../../components/DetailRow.js';
import { Icon } from '../../components/Icon.js';
import { ListGroup } from '../../components/ListGroup.js';
import { Row } from '../../components/Row.js';
import { SectionHeader } from '../../components/SectionHeader.js';
import { Text } from '../../components/Text.js';
import { HEIGHTS, SPACING } from '../../constants/layout.js';
import { useTheme } from '../../contexts/ThemeContext.js';
import { parseBillBarcodes, parseBillSegment } from '../../domain/bills/billBarcodes.js';
import { isAmountEditable } from '../../domain/bills/billSchema.js';
import { useFormatters } from '../../hooks/useFormatters.js';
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
  const { formatDate, formatMoney } = useFormatters();
  const [isLastBarcodeUnknown, setIsLastBarcodeUnknown] = useState(false);
  const barcodes = useWatch({ control, name: 'barcodes' });
  const scannedBill = parseBillBarcodes(barcodes);
  const fixedAmount = scannedBill && !isAmountEditable({ billType, barcodes }) ? scannedBill.amount : null;

  // Typing the details shares the amount field, so a return from there restores the barcode's amount.
  useEffect(() => {
    if (fixedAmount !== null) setValue('amount', String(fixedAmount));
  }, [fixedAmount, setValue]);

  function setBarcodes(nextBarcodes) {
    setValue('barcodes', nextBarcodes, { shouldDirty: true });
    const nextBill = parseBillBarcodes(nextBarcodes);
    if (nextBill) setValue('amount', nextBill.amount === 0 ? '' : String(nextBill.amount));
  }

  function addBarcode(barcode) {
    const segment = parseBillSegment(barcode.text);
    setIsLastBarcodeUnknown(!segment);
    if (!segment) return;
    // Several codes of one frame arrive before the next render, so `barcodes` can be stale.
    setBarcodes(getValues('barcodes').map((text, index) => (index === segment.index ? segment.text : text)));
  }

  const hint = isLastBarcodeUnknown ? t('scan.unknownBarcode') : t('scan.hint');
  const restartAction = { label: t('scan.restart'), onPress: () => setBarcodes(barcodes.map(() => '')) };
  return (
    <>
      {!scannedBill && <BarcodeScanner barcodeTypes={BARCODE_TYPES} hint={hint} onScan={addBarcode} />}
      <SectionHeader title={t('scan.title')} action={barcodes.some(Boolean) && restartAction} />
      <ListGroup>
        {barcodes.map((text, index) => (
          <SegmentRow key={index} index={index} text={text} />
        ))}
      </ListGroup>
      {scannedBill?.isChecksumValid === false && (
        <Banner tone="orange" icon="warning-outline" message={t('scan.checksumMismatch')} />
      )}
      {scannedBill && fixedAmount === null && <AmountField control={control} />}
      {fixedAmount !== null && (
        <ListGroup>
          {scannedBill.dueDate && <DetailRow label={t('fields.dueDate')} value={formatDate(scannedBill.dueDate)} />}
          <DetailRow label={t('scan.amount')} value={formatMoney(fixedAmount)} />
        </ListGroup>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  segment: { minHeight: HEIGHTS.touchTarget, paddingHorizontal: SPACING.lg },
  segmentText: { flex: 1 },
});
