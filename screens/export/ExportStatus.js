import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card.js';
import { Icon } from '../../components/Icon.js';
import { ListGroup } from '../../components/ListGroup.js';
import { ListRow } from '../../components/ListRow.js';
import { ProgressBar } from '../../components/ProgressBar.js';
import { Text } from '../../components/Text.js';
import { useServices } from '../../contexts/ServicesContext.js';
import { XLSX_MIME_TYPE } from '../../domain/media.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { useToast } from '../../hooks/useToast.js';

export function ExportProgress({ step: { progress, monthKey } }) {
  const { t } = useTranslation('export');
  const { formatMonth } = useFormatters();
  return (
    <Card isCompact>
      <Text variant="footnote" weight="500">
        {monthKey ? t('reading', { month: formatMonth(monthKey) }) : t('writing')}
      </Text>
      <ProgressBar progress={progress} label={t('progress')} />
    </Card>
  );
}

/** The finished file, which a tap shares again. */
export function ExportedFile({ file: { uri, fileName, rowCount } }) {
  const { t } = useTranslation('export');
  const { sharing } = useServices();
  const { showError } = useToast();
  return (
    <ListGroup>
      <ListRow
        icon="checkmark"
        tone="green"
        title={t('exported', { count: rowCount })}
        subtitle={fileName}
        accessibilityHint={t('common:share')}
        hasChevron={false}
        trailing={<Icon name="share-outline" color="accentText" />}
        onPress={() => sharing.shareFile(uri, XLSX_MIME_TYPE).catch(showError)}
      />
    </ListGroup>
  );
}
