import { useTranslation } from 'react-i18next';
import { ListGroup } from '../../components/ListGroup.js';
import { ListRow } from '../../components/ListRow.js';
import { useServices } from '../../contexts/ServicesContext.js';
import { KIND_STYLES } from './carrierDisplay.js';

/** A method is a carrier kind, or `nfc`: a transit card that is tapped instead of typed. */
export const LINK_METHODS = ['transitCard', 'nfc', 'creditCard', 'utility', 'telecom', 'ecommerce', 'crossBorderEmail'];

const METHOD_STYLES = { ...KIND_STYLES, nfc: { icon: 'radio-outline', tone: 'blue' } };

export function LinkMethodList({ onSelect }) {
  const { t } = useTranslation('carriers');
  const { nfc } = useServices();
  return (
    <ListGroup>
      {LINK_METHODS.filter((method) => method !== 'nfc' || nfc.isOffered).map((method) => (
        <ListRow
          key={method}
          {...METHOD_STYLES[method]}
          title={t(`methods.${method}.title`)}
          subtitle={t(`methods.${method}.hint`)}
          onPress={() => onSelect(method)}
        />
      ))}
    </ListGroup>
  );
}
