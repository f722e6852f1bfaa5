import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MemberGate } from '../../components/MemberGate.js';
import { MinistryPage } from '../../components/MinistryPage.js';
import { QueryContent } from '../../components/QueryContent.js';
import { Screen } from '../../components/Screen.js';
import { Skeleton } from '../../components/Skeleton.js';
import { usePrizeAccount } from '../../hooks/usePrizeAccount.js';
import { AccountForm } from './AccountForm.js';
import { AccountStatus } from './AccountStatus.js';
import { useBenefits } from './useBenefits.js';

function PrizeAccount() {
  const { t } = useTranslation('prizeAccount');
  const query = usePrizeAccount();
  const [isEditing, setIsEditing] = useState(false);
  const [isPageVisible, setIsPageVisible] = useState(false);
  // The full account number exists only here, ready to copy, until the screen closes.
  const [enteredValues, setEnteredValues] = useState({});

  function handleSaved(values) {
    setEnteredValues(values);
    setIsEditing(false);
    setIsPageVisible(true);
  }

  return (
    <>
      {isEditing || query.data?.status === 'unset' ? (
        <AccountForm account={query.data} onSaved={handleSaved} onCancel={() => setIsEditing(false)} />
      ) : (
        <Screen title={t('title')} onRefresh={query.refetch}>
          <QueryContent query={query} skeleton={<Skeleton cardHeight={140} rowCount={3} />}>
            {(account) => (
              <AccountStatus
                account={account}
                onEdit={() => setIsEditing(true)}
                onOpenPage={() => setIsPageVisible(true)}
              />
            )}
          </QueryContent>
        </Screen>
      )}
      <MinistryPage
        name="prizeAccount"
        isVisible={isPageVisible}
        details={Object.entries(enteredValues).map(([name, value]) => ({ label: t(name), value }))}
        onClose={() => setIsPageVisible(false)}
      />
    </>
  );
}

export function PrizeAccountScreen() {
  const { t } = useTranslation('prizeAccount');
  const benefits = useBenefits();
  const intro = { illustration: { subject: 'card' }, title: t('intro.title'), message: t('intro.message') };
  return (
    <MemberGate title={t('title')} intro={intro} benefits={benefits}>
      <PrizeAccount />
    </MemberGate>
  );
}
