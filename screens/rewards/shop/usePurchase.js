import { useRef } from 'react';
import { useServices } from '../../../contexts/ServicesContext.js';
import { buyItem } from '../../../store/rewards/thunks.js';
import { useServerAction } from '../useServerAction.js';

/** Returns `purchaseItem`, which buys `item` and passes the server's response to `onPurchased`. */
export function usePurchase(item, onPurchased) {
  const { crypto, haptics } = useServices();
  const { runAction, isRunning, isOffline } = useServerAction();
  // Kept until a purchase succeeds, so that a double tap or a retry after a timeout is charged once.
  const idempotencyKeyRef = useRef(null);

  function purchaseItem() {
    idempotencyKeyRef.current ??= crypto.randomUUID();
    runAction(buyItem(item, idempotencyKeyRef.current), (purchase) => {
      idempotencyKeyRef.current = null;
      haptics.play('scan');
      onPurchased(purchase);
    });
  }

  return { purchaseItem, isRunning, isOffline };
}
