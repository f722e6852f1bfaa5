import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { selectIsGuestAccount } from '../../store/account/slice.js';
import { dismissStorageProblem, selectStorageProblem } from '../../store/storage/slice.js';
import { Banner } from '../Banner.js';

export function StorageProblemBanner() {
  const { t } = useTranslation('sync');
  const dispatch = useDispatch();
  const problem = useSelector(selectStorageProblem);
  const isGuest = useSelector(selectIsGuestAccount);
  if (!problem) return null;

  return (
    <Banner
      tone="red"
      icon="alert-circle-outline"
      message={t(
        problem === 'writeFailed' ? 'storage.writeFailed' : `storage.unreadable.${isGuest ? 'guest' : 'member'}`,
      )}
      action={{ label: t('storage.dismiss'), onPress: () => dispatch(dismissStorageProblem()) }}
    />
  );
}
