import { usePrizeAccount } from './usePrizeAccount.js';

export function useHasActivePrizeAccount() {
  return usePrizeAccount().data?.status === 'active';
}
