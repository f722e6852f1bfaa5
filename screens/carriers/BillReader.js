import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BarcodeScanner } from '../../components/BarcodeScanner.js';
import { listCarrierSegments, parseUtilityBarcodes } from '../../domain/carrier/utilityBarcodes.js';

const BARCODE_TYPES = ['code39', 'code128'];

/** Collects a bill's barcodes, and calls `onRead({ cardType, externalId })` once they form a carrier. */
export function BillReader({ onRead }) {
  const { t } = useTranslation('carriers');
  // Several codes can be reported before the next render.
  const textsRef = useRef([]);
  const [segmentCount, setSegmentCount] = useState(null);

  function handleScan({ text }) {
    textsRef.current.push(text);
    setSegmentCount(listCarrierSegments(textsRef.current).length);
    const carrier = parseUtilityBarcodes(textsRef.current);
    if (carrier) onRead(carrier);
  }

  function getHint() {
    if (segmentCount === null) return t('billScan.hint');
    return segmentCount === 0 ? t('billScan.paymentBarcode') : t('billScan.progress', { total: segmentCount });
  }

  return <BarcodeScanner barcodeTypes={BARCODE_TYPES} hint={getHint()} onScan={handleScan} />;
}
