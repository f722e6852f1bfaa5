export function usePushEvents() {}
