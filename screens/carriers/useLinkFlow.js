import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { useToast } from '../../hooks/useToast.js';
import { useConfirmCarrierMutation } from '../../store/carrier/api.js';
import { startCarrierLink } from '../../store/carrier/thunks.js';

/**
 * The steps of linking: the verification code if this device lacks it, the Ministry's page, then the confirmation.
 * `LinkOverlays` renders them. `attempt` is null, or has the `carrier` as typed and, once started, its `link`.
 * `busyCarrierId` is the stored carrier whose request is in progress.
 */
export function useLinkFlow(onLinked) {
  const { t } = useTranslation('carriers');
  const dispatch = useDispatch();
  const { showMessage, showError } = useToast();
  const [requestConfirmation, confirmation] = useConfirmCarrierMutation();
  const [attempt, setAttempt] = useState(null);
  const [startingCarrierId, setStartingCarrierId] = useState(null);

  async function startLink(carrier) {
    setStartingCarrierId(carrier.id);
    try {
      setAttempt({ carrier, link: await dispatch(startCarrierLink(carrier)) });
    } catch (error) {
      const needsVerifyCode = error.code === 'VERIFY_CODE_REQUIRED';
      setAttempt(needsVerifyCode ? { carrier, link: null } : null);
      if (!needsVerifyCode) throw error;
    } finally {
      setStartingCarrierId(null);
    }
  }

  async function confirmLink(carrierId) {
    setAttempt(null);
    const { data: carrier, error } = await requestConfirmation(carrierId);
    if (error) {
      showError(error, { label: t('common:retry'), onPress: () => confirmLink(carrierId) });
    } else if (carrier.status === 'linked') {
      showMessage(t('linked', { label: carrier.label }));
      onLinked?.();
    } else {
      showError({ code: 'CARRIER_NOT_CONFIRMED' });
    }
  }

  return {
    attempt,
    busyCarrierId: confirmation.isLoading ? confirmation.originalArgs : startingCarrierId,
    isConfirming: confirmation.isLoading,
    failureReason: confirmation.data?.failureReason,
    startLink,
    confirmLink,
    cancelLink: () => setAttempt(null),
  };
}
