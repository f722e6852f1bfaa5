import { createContext, useContext } from 'react';

export const ServicesContext = createContext(null);

/** Returns the API client and device adapters that the entry point passed to `AppRoot`. */
export function useServices() {
  return useContext(ServicesContext);
}
