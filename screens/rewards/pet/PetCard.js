import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/Card.js';
import { Text } from '../../../components/Text.js';
import { Touchable } from '../../../components/Touchable.js';
import { RADII, SPACING } from '../../../constants/layout.js';
import { useLayoutWidth } from '../../../hooks/useLayoutWidth.js';
import { TitleBadge } from '../tasks/TitleBadge.js';
import { PetCareButtons } from './PetCareButtons.js';
import { getGiftStatus, PetGiftRow } from './PetGiftRow.js';
import { PetProgress } from './PetProgress.js';
import { PetScene } from './PetScene.js';
import { usePetReaction } from './usePetReaction.js';

const SCENE_WIDTH_RATIO = 0.38;
const MAX_SCENE_SIZE = 160;

export function PetCard({ storedPet }) {
  const { t } = useTranslation('pet');
  const { pet, reaction, startReaction, headline } = usePetReaction(storedPet);
  const [width, onLayout] = useLayoutWidth();
  return (
    <>
      <Card onLayout={onLayout} style={styles.card}>
        <Touchable aria-label={t('visit')} onPress={() => router.navigate('/pet')} style={styles.scene}>
          <PetScene
            pet={pet}
            reaction={reaction}
            size={Math.min(Math.round(width * SCENE_WIDTH_RATIO), MAX_SCENE_SIZE)}
          />
        </Touchable>
        <View style={styles.details}>
          <TitleBadge />
          <Text variant="title" weight="700" aria-live="polite">
            {headline}
          </Text>
          <PetProgress pet={pet} />
          <PetCareButtons isCompact onReaction={startReaction} />
        </View>
      </Card>
      {getGiftStatus(storedPet) === 'ready' && <PetGiftRow pet={storedPet} />}
    </>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: SPACING.lg, paddingLeft: SPACING.md },
  scene: { borderRadius: RADII.button },
  details: { flex: 1, gap: 6 },
});
