import { useTranslation } from 'react-i18next';
import { ListGroup } from '../../../components/ListGroup.js';
import { ListRow } from '../../../components/ListRow.js';
import { collectPetGift } from '../../../store/rewards/thunks.js';
import { ClaimButton } from '../coins/ClaimButton.js';

export function getGiftStatus({ stage, giftCoins, isGiftCollected }) {
  if (stage === 'egg') return 'locked';
  if (isGiftCollected) return 'collected';
  return giftCoins > 0 ? 'ready' : 'unfed';
}

export function PetGiftRow({ pet }) {
  const { t } = useTranslation('pet');
  const status = getGiftStatus(pet);
  return (
    <ListGroup>
      <ListRow
        icon="gift-outline"
        tone={status === 'locked' ? 'neutral' : 'pink'}
        title={t('gift.title')}
        subtitle={t(`gift.${status}`)}
        trailing={status === 'ready' && <ClaimButton coins={pet.giftCoins} claimThunk={collectPetGift()} />}
      />
    </ListGroup>
  );
}
