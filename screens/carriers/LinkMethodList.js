import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { ListGroup } from '../../components/ListGroup.js';
import { ListRow } from '../../components/ListRow.js';
import { OfflineBanner } from '../../components/OfflineBanner.js';
import { useServices } from '../../contexts/ServicesContext.js';
import { selectIsOnline } from '../../store/network.js';
import { KIND_STYLES } from './carrierDisplay.js';

/** A method is a carrier kind, or `nfc`: a transit card that is tapped instead of typed. */
export const LINK_METHODS = ['transitCard', 'nfc', 'creditCard', 'utility', 'telecom', 'ecommerce', 'crossBorderEmail'];

const METHOD_STYLES = { ...KIND_STYLES, nfc: { icon: 'radio-outline', tone: 'blue' } };

export function LinkMethodList({ onSelect }) {
  const { t } = useTranslation('carriers');
  const { nfc } = useServices();
  const isOnline = useSelector(selectIsOnline);
  return (
    <>
      <OfflineBanner message={t('offline')} />
      <ListGroup>
        {LINK_METHODS.filter((method) => method !== 'nfc' || nfc.isOffered).map((method) => (
          <ListRow
            key={method}
            {...METHOD_STYLES[method]}
            title={t(`methods.${method}.title`)}
            subtitle={t(`methods.${method}.hint`)}
            isDisabled={!isOnline}
            onPress={() => onSelect(method)}
          />
        ))}
      </ListGroup>
    </>
  );
}
