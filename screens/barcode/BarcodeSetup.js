import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card.js';
import { CardHeading } from '../../components/CardHeading.js';
import { ListGroup } from '../../components/ListGroup.js';
import { ListRow } from '../../components/ListRow.js';
import { MinistryPage } from '../../components/MinistryPage.js';
import { Text } from '../../components/Text.js';
import { BarcodeForm } from './BarcodeForm.js';
import { useBarcodeForm } from './useBarcodeForm.js';

export function BarcodeSetup() {
  const { t } = useTranslation('barcode');
  const form = useBarcodeForm();
  const [isApplying, setIsApplying] = useState(false);

  return (
    <>
      <Card>
        <CardHeading icon="barcode-outline" title={t('setup.title')} titleVariant="title" />
        <Text variant="paragraph" color="secondary">
          {t('setup.message')}
        </Text>
        <BarcodeForm form={form} />
      </Card>
      <ListGroup>
        <ListRow
          icon="person-add-outline"
          tone="teal"
          title={t('setup.apply')}
          subtitle={t('setup.applyHint')}
          onPress={() => setIsApplying(true)}
        />
      </ListGroup>
      <MinistryPage name="register" isVisible={isApplying} onClose={() => setIsApplying(false)} />
    </>
  );
}
