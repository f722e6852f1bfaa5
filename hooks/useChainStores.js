export function useChainStores() {}
