export function useHasActivePrizeAccount() {
  return false;
}
