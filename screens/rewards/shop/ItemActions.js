import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Button } from '../../../components/Button.js';
import { getUnavailableCode } from '../../../domain/rewards/shop.js';
import { applyTheme } from '../../../store/rewards/thunks.js';
import { selectUser } from '../../../store/session/slice.js';
import { MissingCoinsBanner } from '../coins/MissingCoinsBanner.js';
import { useServerAction } from '../useServerAction.js';
import { usePurchase } from './usePurchase.js';

function ApplyThemeButton({ themeId, onApplied }) {
  const { t } = useTranslation('shop');
  const { runAction, isRunning, isOffline } = useServerAction();
  const isInUse = useSelector(selectUser).themeId === themeId;
  return (
    <Button
      label={t(isInUse ? 'themes.inUse' : 'themes.apply')}
      isLoading={isRunning}
      isDisabled={isInUse || isOffline}
      onPress={() => runAction(applyTheme(themeId), onApplied)}
    />
  );
}

/** The buttons of an item's sheet: to buy the item, or to use it once it is owned. */
export function ItemActions({ item, onPurchased, onClose }) {
  const { t } = useTranslation('shop');
  const { purchaseItem, pendingItemId, isOffline } = usePurchase(onPurchased);
  const unavailableCode = getUnavailableCode(item);

  function openOwnedItem() {
    onClose();
    // The export screen usually opened the shop, and is still in the stack.
    if (item.kind === 'exportService') router.dismissTo('/export');
    else router.navigate('/orders');
  }

  if (item.isOwned && item.kind === 'theme') return <ApplyThemeButton themeId={item.themeId} onApplied={onClose} />;
  if (item.isOwned) return <Button label={t(`ownedActions.${item.kind}`)} onPress={openOwnedItem} />;
  if (unavailableCode) return <Button isDisabled label={t(`unavailable.${unavailableCode}`)} />;

  // The button stays enabled at a low balance: the device's copy can be outdated, and the server decides.
  return (
    <>
      <MissingCoinsBanner priceCoins={item.priceCoins} onClose={onClose} />
      <Button
        label={t('buy', { count: item.priceCoins })}
        isLoading={pendingItemId !== null}
        isDisabled={isOffline}
        onPress={() => purchaseItem(item)}
      />
    </>
  );
}
