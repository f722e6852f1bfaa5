import { screen, waitFor } from '@testing-library/react-native';
import { VISIBILITY_TIMEOUT_MS } from '../../domain/scan/barcodeSession.js';
import { selectMonthSummaries } from '../../store/invoices/slice.js';
import { readMonthInvoices } from '../../store/invoices/thunks.js';
import { renderApp } from './renderApp.js';

export function waitForPreview(camera) {
  return waitFor(() => expect(camera.getState().isPreviewOpen).toBe(true));
}

/** Launches the app on the Scan tab, and resolves to `renderApp`'s result once the camera runs. */
export async function renderScanner(options) {
  const app = await renderApp({ route: '/scan', ...options });
  await waitForPreview(app.camera);
  return app;
}

/** Reports `text` as if it had been out of view since its last report. */
export function emitBarcodeAgain(camera, text) {
  const laterMs = Date.now() + VISIBILITY_TIMEOUT_MS;
  const clock = jest.spyOn(Date, 'now').mockReturnValue(laterMs);
  camera.emitBarcode(text);
  clock.mockRestore();
}

export async function readStoredInvoices(store) {
  const monthKeys = Object.keys(selectMonthSummaries(store.getState()));
  return (await Promise.all(monthKeys.map((monthKey) => store.dispatch(readMonthInvoices(monthKey))))).flat();
}

export function waitForScanCount(count) {
  return screen.findByText(new RegExp(`^${count} scanned`));
}
