import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { SPACING } from '../../constants/layout.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { selectSyncState } from '../../store/sync/slice.js';
import { syncNow } from '../../store/sync/thunks.js';
import { Banner } from '../Banner.js';
import { Card } from '../Card.js';
import { IconTile } from '../IconTile.js';
import { ProgressBar } from '../ProgressBar.js';
import { Row } from '../Row.js';
import { Spinner } from '../Spinner.js';
import { Text } from '../Text.js';

/** Shown until a member's first sync on this device completes, so that a short list is not taken for lost data. */
export function RestoreProgress() {
  const { t } = useTranslation('sync');
  const { formatNumber } = useFormatters();
  const dispatch = useDispatch();
  const { status, lastSyncedAt, restoreProgress: progress } = useSelector(selectSyncState);
  if (lastSyncedAt || status === 'off' || status === 'expired') return null;

  if (status === 'offline')
    return <Banner tone="orange" icon="cloud-download-outline" message={t('restore.offline')} />;
  if (status === 'error') {
    const action = { label: t('syncNow'), onPress: () => dispatch(syncNow()) };
    return <Banner tone="orange" icon="cloud-download-outline" message={t('restore.failed')} action={action} />;
  }

  return (
    <Card style={styles.card}>
      <Row>
        <IconTile icon="cloud-download-outline" />
        <View style={styles.labels}>
          <Text>{t('restore.title')}</Text>
          <Text variant="caption" color="secondary" isNumeric>
            {progress
              ? t('restore.count', {
                  received: formatNumber(progress.receivedCount),
                  total: formatNumber(progress.totalCount),
                })
              : t('restore.starting')}
          </Text>
        </View>
        {!progress && <Spinner />}
      </Row>
      {progress && <ProgressBar progress={progress.receivedCount / progress.totalCount} label={t('restore.title')} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.lg },
  labels: { flex: 1 },
});
