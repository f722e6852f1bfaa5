import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button.js';
import { DetailRow } from '../../components/DetailRow.js';
import { ListGroup } from '../../components/ListGroup.js';
import { Text } from '../../components/Text.js';
import { useFormatters } from '../../hooks/useFormatters.js';

/** `onChoose` receives the number under which to save `draft`. */
export function SimilarInvoiceChoice({ draft, similarInvoice, onChoose }) {
  const { t } = useTranslation('scan');
  const { formatInvoiceNumber } = useFormatters();
  return (
    <>
      <Text variant="paragraph" color="secondary">
        {t('review.similar.message')}
      </Text>
      <ListGroup>
        <DetailRow label={t('review.similar.scanned')} value={formatInvoiceNumber(draft.number)} isMonospace />
        <DetailRow label={t('review.similar.stored')} value={formatInvoiceNumber(similarInvoice.number)} isMonospace />
      </ListGroup>
      <Button label={t('review.similar.same')} onPress={() => onChoose(similarInvoice.number)} />
      <Button variant="secondary" label={t('review.similar.different')} onPress={() => onChoose(draft.number)} />
    </>
  );
}
