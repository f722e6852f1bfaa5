export function useWidgetUpdates() {}
