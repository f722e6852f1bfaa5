import { useMobileBarcode } from '../../hooks/useMobileBarcode.js';
import { ImportNotice } from './ImportNotice.js';

/** Asks for the verification code once the platform has rejected it, on screens other than the Barcode tab. */
export function RejectedCodeNotice() {
  const { data: mobileBarcode } = useMobileBarcode();
  return mobileBarcode?.importStatus === 'rejected' ? <ImportNotice mobileBarcode={mobileBarcode} /> : null;
}
