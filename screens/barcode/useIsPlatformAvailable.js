import { useGetCapabilitiesQuery } from '../../store/capabilities/api.js';

/** False once the server has reported that it has no credentials for the Ministry's platform. */
export function useIsPlatformAvailable() {
  return useGetCapabilitiesQuery().data?.carrier !== false;
}
