import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { Banner } from '../../../components/Banner.js';
import { Button } from '../../../components/Button.js';
import { DiscardGuard } from '../../../components/DiscardGuard.js';
import { FormField } from '../../../components/FormField.js';
import { deliverySchema } from '../../../domain/rewards/orders.js';
import { useSchemaForm } from '../../../hooks/useSchemaForm.js';
import { selectIsOnline } from '../../../store/network.js';
import { getOrders } from '../../../store/rewards/api.js';
import { saveDelivery } from '../../../store/rewards/thunks.js';
import { RewardsPage } from '../RewardsPage.js';

const EMPTY_DELIVERY = { recipientName: '', phone: '', postalCode: '', address: '' };
const FIELDS = [
  { name: 'recipientName', autoComplete: 'name', autoCapitalize: 'words' },
  { name: 'phone', autoComplete: 'tel', keyboardType: 'phone-pad' },
  { name: 'postalCode', autoComplete: 'postal-code', keyboardType: 'number-pad' },
  { name: 'address', autoComplete: 'street-address', multiline: true },
];

function DeliveryForm({ orders }) {
  const { t } = useTranslation('shop');
  const dispatch = useDispatch();
  const isOnline = useSelector(selectIsOnline);
  const orderId = Number(useLocalSearchParams().id);
  // A new order starts from the address of the latest one.
  const addressedOrders = orders.filter(({ delivery }) => delivery);
  const sourceOrder = addressedOrders.find(({ id }) => id === orderId) ?? addressedOrders[0];

  const { control, submit, isSubmitting } = useSchemaForm({
    schema: deliverySchema,
    defaultValues: sourceOrder?.delivery ?? EMPTY_DELIVERY,
    async onSubmit(delivery) {
      await dispatch(saveDelivery(orderId, delivery));
      router.dismissTo('/orders');
    },
  });

  return (
    <>
      <Banner icon="cube-outline" message={t('delivery.notice')} />
      {FIELDS.map((field) => (
        <FormField key={field.name} control={control} label={t(`delivery.${field.name}`)} {...field} />
      ))}
      <Button label={t('common:save')} isLoading={isSubmitting} isDisabled={!isOnline} onPress={submit} />
      <DiscardGuard control={control} />
    </>
  );
}

export function DeliveryScreen() {
  const { t } = useTranslation('shop');
  return (
    <RewardsPage title={t('delivery.title')} endpoint={getOrders} offlineMessage={t('common:offline.banner')}>
      {({ orders }) => <DeliveryForm orders={orders} />}
    </RewardsPage>
  );
}
