import { router, useLocalSearchParams, useNavigation } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { Banner } from '../../../components/Banner.js';
import { Button } from '../../../components/Button.js';
import { DiscardGuard } from '../../../components/DiscardGuard.js';
import { ErrorState } from '../../../components/ErrorState.js';
import { FormField } from '../../../components/FormField.js';
import { OfflineBanner } from '../../../components/OfflineBanner.js';
import { Screen } from '../../../components/Screen.js';
import { Skeleton } from '../../../components/Skeleton.js';
import { deliverySchema } from '../../../domain/rewards/orders.js';
import { useCachedQuery } from '../../../hooks/useCachedQuery.js';
import { useSchemaForm } from '../../../hooks/useSchemaForm.js';
import { selectIsOnline } from '../../../store/network.js';
import { getOrders } from '../../../store/rewards/api.js';
import { saveDelivery } from '../../../store/rewards/thunks.js';
import { RewardsGate } from '../RewardsGate.js';

const EMPTY_DELIVERY = { recipientName: '', phone: '', postalCode: '', address: '' };
const FIELDS = [
  { name: 'recipientName', autoComplete: 'name', autoCapitalize: 'words' },
  { name: 'phone', autoComplete: 'tel', keyboardType: 'phone-pad' },
  { name: 'postalCode', autoComplete: 'postal-code', keyboardType: 'number-pad' },
  { name: 'address', autoComplete: 'street-address', multiline: true },
];

/** Returns the order's own delivery details, or else those of the latest order that has any. */
function getDefaultDelivery(orders, orderId) {
  const addressedOrders = orders.filter(({ delivery }) => delivery);
  const sourceOrder = addressedOrders.find(({ id }) => id === orderId) ?? addressedOrders[0];
  return sourceOrder?.delivery ?? EMPTY_DELIVERY;
}

function DeliveryForm({ orders }) {
  const { t } = useTranslation('shop');
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const isOnline = useSelector(selectIsOnline);
  const orderId = Number(useLocalSearchParams().id);

  const { control, submit, isSubmitting } = useSchemaForm({
    schema: deliverySchema,
    defaultValues: getDefaultDelivery(orders, orderId),
    async onSubmit(delivery) {
      await dispatch(saveDelivery(orderId, delivery));
      // After the member has left the form, `dismissTo` would replace whichever screen is open.
      if (navigation.isFocused()) router.dismissTo('/orders');
    },
  });

  return (
    <Screen
      title={t('delivery.title')}
      footer={<Button label={t('common:save')} isLoading={isSubmitting} isDisabled={!isOnline} onPress={submit} />}
    >
      <OfflineBanner />
      <Banner icon="cube-outline" message={t('delivery.notice')} />
      {FIELDS.map((field) => (
        <FormField key={field.name} control={control} label={t(`delivery.${field.name}`)} {...field} />
      ))}
      <DiscardGuard control={control} />
    </Screen>
  );
}

function DeliveryLoader() {
  const { t } = useTranslation('shop');
  const { data, isError, error, refetch } = useCachedQuery(getOrders);
  if (data) return <DeliveryForm orders={data.orders} />;
  return (
    <Screen title={t('delivery.title')}>
      {isError ? <ErrorState error={error} onRetry={refetch} /> : <Skeleton />}
    </Screen>
  );
}

export function DeliveryScreen() {
  const { t } = useTranslation('shop');
  return (
    <RewardsGate title={t('delivery.title')}>
      <DeliveryLoader />
    </RewardsGate>
  );
}
