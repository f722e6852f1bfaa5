import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Banner } from '../../../components/Banner.js';
import { Button } from '../../../components/Button.js';
import { getUnavailableCode } from '../../../domain/rewards/shop.js';
import { useFormatters } from '../../../hooks/useFormatters.js';
import { applyTheme } from '../../../store/rewards/thunks.js';
import { selectUser } from '../../../store/session/slice.js';
import { useServerAction } from '../useServerAction.js';
import { usePurchase } from './usePurchase.js';

const ROUTES_BY_OWNED_KIND = { exportService: '/export', goods: '/orders' };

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
  const { formatNumber } = useFormatters();
  const { purchaseItem, isRunning, isOffline } = usePurchase(item, onPurchased);
  const missingCoins = item.priceCoins - useSelector(selectUser).coins;
  const unavailableCode = getUnavailableCode(item);

  function openRoute(route) {
    onClose();
    // The export screen usually opened the shop, and is still in the stack.
    if (route === '/export') router.dismissTo(route);
    else router.push(route);
  }

  if (item.isOwned && item.kind === 'theme') return <ApplyThemeButton themeId={item.themeId} onApplied={onClose} />;
  if (item.isOwned)
    return <Button label={t(`ownedActions.${item.kind}`)} onPress={() => openRoute(ROUTES_BY_OWNED_KIND[item.kind])} />;
  if (unavailableCode) return <Button isDisabled label={t(`unavailable.${unavailableCode}`)} />;

  // The button stays enabled at a low balance: the device's copy can be outdated, and the server decides.
  return (
    <>
      {missingCoins > 0 && !isOffline && (
        <Banner
          tone="gold"
          message={t('missingCoins', { count: missingCoins })}
          action={{ label: t('rewards:coins.earn'), onPress: () => openRoute('/tasks') }}
        />
      )}
      <Button
        label={t('buy', { coins: formatNumber(item.priceCoins) })}
        isLoading={isRunning}
        isDisabled={isOffline}
        onPress={purchaseItem}
      />
    </>
  );
}
