import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner.js';
import { Icon } from '../../components/Icon.js';
import { ListGroup } from '../../components/ListGroup.js';
import { ListRow } from '../../components/ListRow.js';
import { SectionHeader } from '../../components/SectionHeader.js';
import { Text } from '../../components/Text.js';
import { useServices } from '../../contexts/ServicesContext.js';
import { PORTAL_URL } from '../../domain/carrier/mobileBarcode.js';
import { useToast } from '../../hooks/useToast.js';

export function ImportInstructions() {
  const { t } = useTranslation('fileImport');
  const { linking } = useServices();
  const { showError } = useToast();

  function getStepLabels(name) {
    return { title: t(`steps.${name}.title`), subtitle: t(`steps.${name}.subtitle`) };
  }

  return (
    <>
      <Text role="heading" variant="headline">
        {t('intro.title')}
      </Text>
      <Text variant="paragraph" color="secondary">
        {t('intro.message')}
      </Text>
      <SectionHeader title={t('fromPortal')} />
      <Banner tone="orange" icon="warning-outline" message={t('donationWarning')} />
      <ListGroup>
        <ListRow
          icon="log-in-outline"
          tone="accent"
          {...getStepLabels('signIn')}
          role="link"
          hasChevron={false}
          trailing={<Icon name="open-outline" size={17} color="secondary" />}
          onPress={() => linking.openUrl(PORTAL_URL).catch(showError)}
        />
        <ListRow icon="checkbox-outline" tone="accent" {...getStepLabels('select')} />
        <ListRow icon="download-outline" tone="accent" {...getStepLabels('download')} />
      </ListGroup>
      <SectionHeader title={t('fromEmail')} />
      <ListGroup>
        <ListRow icon="mail-outline" tone="teal" {...getStepLabels('email')} />
      </ListGroup>
    </>
  );
}
