import { useCallback, useEffect, useMemo } from 'react';
import { shallowEqual, useDispatch, useSelector } from 'react-redux';
import { loadShards } from '../store/invoices/loadShards.js';
import { selectLoadedShard } from '../store/invoices/slice.js';

function getStatus(loadedShards) {
  if (loadedShards.some((shard) => shard?.status === 'error')) return 'error';
  return loadedShards.every((shard) => shard?.status === 'ready') ? 'ready' : 'loading';
}

/** Loads shards and follows their changes. Returns `{ invoices, status, retry }`, in the order of `shardNames`. */
export function useShardInvoices(shardNames) {
  const dispatch = useDispatch();
  const loadedShards = useSelector((state) => shardNames.map((name) => selectLoadedShard(state, name)), shallowEqual);
  // Callers pass a new array on each render, so the callback depends on its content.
  const serializedNames = JSON.stringify(shardNames);
  const retry = useCallback(() => dispatch(loadShards(JSON.parse(serializedNames))), [dispatch, serializedNames]);
  const hasUnrequestedShard = loadedShards.includes(undefined);

  useEffect(() => {
    if (hasUnrequestedShard) retry();
  }, [hasUnrequestedShard, retry]);

  return useMemo(() => {
    const status = getStatus(loadedShards);
    return { invoices: status === 'ready' ? loadedShards.flatMap(({ invoices }) => invoices) : [], status, retry };
  }, [loadedShards, retry]);
}
