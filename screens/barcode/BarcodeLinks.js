import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '../../components/ListGroup.js';
import { ListRow } from '../../components/ListRow.js';
import { useCachedQuery } from '../../hooks/useCachedQuery.js';
import { carrierApi } from '../../store/carrier/api.js';
import { useDefaultLoveCode } from '../loveCodes/useDefaultLoveCode.js';

export function BarcodeLinks() {
  const { t } = useTranslation('barcode');
  const { data: carriers = [] } = useCachedQuery(carrierApi.endpoints.getCarriers);
  const [loveCode] = useDefaultLoveCode();
  const linkedCount = carriers.filter(({ status }) => status === 'linked').length;

  return (
    <ListGroup>
      <ListRow
        icon="card-outline"
        tone="accent"
        title={t('carriers:title')}
        value={linkedCount > 0 && t('links.carrierCount', { total: linkedCount })}
        onPress={() => router.navigate('/carriers')}
      />
      <ListRow
        icon="heart-outline"
        tone="red"
        title={t('loveCodes:title')}
        value={loveCode && t('links.isSet')}
        onPress={() => router.navigate('/love-codes')}
      />
      <ListRow
        icon="apps-outline"
        tone="purple"
        title={t('widgets:title')}
        onPress={() => router.navigate('/widgets')}
      />
    </ListGroup>
  );
}
