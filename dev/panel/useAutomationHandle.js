import { router } from 'expo-router';
import { useEffect } from 'react';
import { useSelector, useStore } from 'react-redux';
import { useServices } from '../../contexts/ServicesContext.js';
import * as drawThunks from '../../store/draws/thunks.js';
import * as invoiceThunks from '../../store/invoices/thunks.js';
import * as recordThunks from '../../store/records/thunks.js';
import * as sessionThunks from '../../store/session/thunks.js';
import { updateSettings } from '../../store/settings.js';
import { selectStartupStatus } from '../../store/startup.js';
import * as syncThunks from '../../store/sync/thunks.js';
import { seedDevice } from '../seedDevice.js';

const actions = {
  ...drawThunks,
  ...invoiceThunks,
  ...recordThunks,
  ...sessionThunks,
  ...syncThunks,
  seedDevice,
  updateSettings,
};

/** Exposes the started app as `window.piaoji`, for Playwright and the browser console. */
export function useAutomationHandle() {
  const store = useStore();
  const services = useServices();
  const isReady = useSelector(selectStartupStatus) === 'ready';

  useEffect(() => {
    if (isReady) window.piaoji = { actions, router, services, store };
  }, [isReady, services, store]);
}
