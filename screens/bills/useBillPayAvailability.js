import { useSelector } from 'react-redux';
import { useGetCapabilitiesQuery } from '../../store/capabilities/api.js';
import { selectIsOnline } from '../../store/network.js';

/** Until the server has answered, bill pay counts as configured: the server refuses a payment if it is not. */
export function useBillPayAvailability() {
  const isOnline = useSelector(selectIsOnline);
  const isConfigured = useGetCapabilitiesQuery().data?.billPay ?? true;
  return { isConfigured, isAvailable: isOnline && isConfigured };
}
