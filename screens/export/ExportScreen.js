import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { DataBanners } from '../../components/DataBanners.js';
import { EmptyState } from '../../components/EmptyState.js';
import { MemberGate } from '../../components/MemberGate.js';
import { NoInvoicesState } from '../../components/NoInvoicesState.js';
import { QueryContent } from '../../components/QueryContent.js';
import { Screen } from '../../components/Screen.js';
import { useExportOwnership } from '../../hooks/useExportOwnership.js';
import { useMonthSummaries } from '../../hooks/useMonthSummaries.js';
import { ExportForm } from './ExportForm.js';

function MemberExport() {
  const { t } = useTranslation('export');
  const ownership = useExportOwnership();
  const monthSummaries = useMonthSummaries();
  if (ownership.data && Object.keys(monthSummaries).length > 0) return <ExportForm monthSummaries={monthSummaries} />;

  return (
    <Screen title={t('title')}>
      <DataBanners />
      <QueryContent query={ownership}>
        {(isOwned) =>
          isOwned ? (
            <NoInvoicesState title={t('empty.title')} message={t('empty.message')} />
          ) : (
            <EmptyState
              illustration={{ icon: 'lock-closed' }}
              title={t('locked.title')}
              message={t('locked.message')}
              action={{ label: t('locked.action'), onPress: () => router.navigate('/shop?kind=exportService') }}
            />
          )
        }
      </QueryContent>
    </Screen>
  );
}

export function ExportScreen() {
  const { t } = useTranslation('export');
  return (
    <MemberGate
      isUsableOffline
      title={t('title')}
      intro={{ illustration: { icon: 'grid', tone: 'green' }, title: t('intro.title'), message: t('intro.message') }}
      benefits={[
        { icon: 'list-outline', tone: 'blue', title: t('intro.rows') },
        { icon: 'grid-outline', tone: 'green', title: t('format.subtitle') },
      ]}
    >
      <MemberExport />
    </MemberGate>
  );
}
