import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState.js';
import { MemberGate } from '../../components/MemberGate.js';
import { openRoute } from '../../components/navigation.js';
import { QueryContent } from '../../components/QueryContent.js';
import { Screen } from '../../components/Screen.js';
import { useMobileBarcode } from '../../hooks/useMobileBarcode.js';

/** Renders `children(mobileBarcode)`, a whole screen, for a member who has one. Others see the step that is missing. */
export function CarrierGate({ title, children }) {
  const { t } = useTranslation('carriers');
  const query = useMobileBarcode();
  const illustration = { subject: 'card', icon: 'link' };

  return (
    <MemberGate
      title={title}
      intro={{ illustration, title: t('intro.title'), message: t('intro.message') }}
      benefits={[
        { icon: 'bus-outline', tone: 'blue', title: t('intro.cards') },
        { icon: 'water-outline', tone: 'teal', title: t('intro.bills') },
        { icon: 'bag-handle-outline', tone: 'orange', title: t('intro.shops') },
      ]}
    >
      {query.data ? (
        children(query.data)
      ) : (
        <Screen title={title}>
          <QueryContent query={query}>
            {() => (
              <EmptyState
                illustration={illustration}
                title={t('noBarcode.title')}
                message={t('noBarcode.message')}
                action={{ label: t('noBarcode.action'), onPress: () => openRoute('/barcode') }}
              />
            )}
          </QueryContent>
        </Screen>
      )}
    </MemberGate>
  );
}
