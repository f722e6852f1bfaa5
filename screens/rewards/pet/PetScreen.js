import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';
import { Badge } from '../../../components/Badge.js';
import { Card } from '../../../components/Card.js';
import { Row } from '../../../components/Row.js';
import { Skeleton } from '../../../components/Skeleton.js';
import { Text } from '../../../components/Text.js';
import { SPACING } from '../../../constants/layout.js';
import { useFormatters } from '../../../hooks/useFormatters.js';
import { getPet } from '../../../store/rewards/api.js';
import { CoinBalance } from '../coins/CoinBalance.js';
import { RewardsPage } from '../RewardsPage.js';
import { PetAlbum } from './PetAlbum.js';
import { PetCareButtons } from './PetCareButtons.js';
import { PetGiftRow } from './PetGiftRow.js';
import { PetProgress } from './PetProgress.js';
import { PetScene } from './PetScene.js';
import { usePetReaction } from './usePetReaction.js';

const MOOD_BADGES = {
  happy: { icon: 'heart', tone: 'pink' },
  content: { icon: 'sunny', tone: 'green' },
  hungry: { icon: 'restaurant', tone: 'orange' },
  asleep: { icon: 'moon', tone: 'blue' },
};

function PetDetails({ storedPet }) {
  const { t } = useTranslation('pet');
  const { formatTimeAgo } = useFormatters();
  const { pet, reaction, startReaction, headline } = usePetReaction(storedPet);
  return (
    <>
      <Card>
        <Pressable
          role="button"
          aria-label={t('pat')}
          onPress={() => startReaction({ key: Date.now(), type: 'touch' })}
        >
          <PetScene pet={pet} reaction={reaction} size={224} restMotionName="idle" />
        </Pressable>
        <Text variant="headline" align="center" aria-live="polite">
          {headline}
        </Text>
        <Row gap={SPACING.sm} justify="center" style={styles.mood}>
          <Badge {...MOOD_BADGES[pet.mood]} label={t(`moods.${pet.mood}`)} />
          <Text variant="footnote" color="secondary">
            {pet.lastFedAt ? t('lastFed', { time: formatTimeAgo(pet.lastFedAt) }) : t('neverFed')}
          </Text>
        </Row>
        <PetProgress pet={pet} />
        <PetCareButtons onReaction={startReaction} />
      </Card>
      <PetGiftRow pet={storedPet} />
      <PetAlbum pet={pet} />
    </>
  );
}

export function PetScreen() {
  const { t } = useTranslation('pet');
  return (
    <RewardsPage
      title={t('name')}
      actions={<CoinBalance isCompact />}
      endpoint={getPet}
      skeleton={<Skeleton cardHeight={420} rowCount={1} />}
    >
      {(pet) => <PetDetails storedPet={pet} />}
    </RewardsPage>
  );
}

const styles = StyleSheet.create({
  mood: { flexWrap: 'wrap', marginTop: -SPACING.xs },
});
