import { useEffect } from 'react';
import { useServices } from '../contexts/ServicesContext.js';
import { useWidgetContents } from './useWidgetContents.js';

/** Keeps the home-screen widgets equal to the open account's data, in the app's language. */
export function useWidgetUpdates() {
  const { widgets } = useServices();
  const { contents, barcodeQuery } = useWidgetContents();
  const isBarcodeLoading = barcodeQuery.isLoading;

  useEffect(() => {
    // The widget keeps its barcode while the app is still reading it.
    if (!isBarcodeLoading) widgets.updateWidget('MobileBarcode', contents.MobileBarcode);
  }, [widgets, contents, isBarcodeLoading]);

  useEffect(() => {
    widgets.updateWidget('MemberCard', contents.MemberCard);
  }, [widgets, contents]);
}
