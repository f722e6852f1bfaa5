import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { buildWidgetContents } from '../services/widgetContents.js';
import { selectWidgetCard } from '../store/cards/selectors.js';
import { selectIsMember } from '../store/session/slice.js';
import { useMobileBarcode } from './useMobileBarcode.js';

/** Returns the `contents` of the home-screen widgets, and the `barcodeQuery` that the mobile barcode comes from. */
export function useWidgetContents() {
  const { t } = useTranslation();
  const isMember = useSelector(selectIsMember);
  const card = useSelector((state) => (isMember ? selectWidgetCard(state) : undefined));
  const barcodeQuery = useMobileBarcode();
  const mobileBarcode = barcodeQuery.data?.code;
  const contents = useMemo(
    () => buildWidgetContents(t, { isMember, mobileBarcode, card }),
    [t, isMember, mobileBarcode, card],
  );
  return { contents, barcodeQuery };
}
