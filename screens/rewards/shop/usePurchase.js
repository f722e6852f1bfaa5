import { useRef, useState } from 'react';
import { useServices } from '../../../contexts/ServicesContext.js';
import { useDoubleTapGuard } from '../../../hooks/useDoubleTapGuard.js';
import { buyItem } from '../../../store/rewards/thunks.js';
import { useServerAction } from '../useServerAction.js';

/**
 * `purchaseItem(item)` buys an item, then calls `onPurchased(response, item)`.
 * `pendingItemId` is null unless a purchase is in progress.
 */
export function usePurchase(onPurchased) {
  const { crypto, haptics } = useServices();
  const { runAction, isRunning, isOffline } = useServerAction();
  const [lastItemId, setLastItemId] = useState(null);
  // An item's idempotency key is kept until its purchase succeeds, so that a retry after a timeout is charged once.
  const keysByItemIdRef = useRef(new Map());

  function sendPurchase(item) {
    setLastItemId(item.id);
    runAction(buyItem(item, keysByItemIdRef.current.get(item.id)), (response) => {
      keysByItemIdRef.current.delete(item.id);
      haptics.play('scan');
      onPurchased(response, item);
    });
  }

  // The server can answer between the two taps of a double tap.
  const startPurchase = useDoubleTapGuard((item) => {
    keysByItemIdRef.current.set(item.id, crypto.randomUUID());
    sendPurchase(item);
  });

  function purchaseItem(item) {
    if (keysByItemIdRef.current.has(item.id)) sendPurchase(item);
    else startPurchase(item);
  }

  return { purchaseItem, pendingItemId: isRunning ? lastItemId : null, isOffline };
}
