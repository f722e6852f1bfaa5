import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { carrierApi } from '../store/carrier/api.js';
import { selectIsMember } from '../store/session/slice.js';
import { useCachedQuery } from './useCachedQuery.js';

/** Returns the member's current carrier labels by ID. An invoice's `carrierName` is the label at the time of import. */
export function useCarrierLabels() {
  const isMember = useSelector(selectIsMember);
  const { data: carriers } = useCachedQuery(carrierApi.endpoints.getCarriers, undefined, { skip: !isMember });
  return useMemo(() => new Map(carriers?.map(({ id, label }) => [id, label])), [carriers]);
}
