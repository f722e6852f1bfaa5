import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ProgressBar } from '../../../components/ProgressBar.js';
import { Text } from '../../../components/Text.js';
import { SPACING } from '../../../constants/layout.js';
import {
  FRIENDSHIP_PER_LEVEL,
  getFriendshipLevel,
  MAX_FRIENDSHIP_LEVEL,
  MAX_GROWTH,
} from '../../../domain/rewards/pet.js';

function getProgress(pet) {
  if (pet.stage === 'egg') return { name: 'growth', points: pet.growth, target: MAX_GROWTH };
  const level = getFriendshipLevel(pet);
  if (level === MAX_FRIENDSHIP_LEVEL) return { name: 'maxFriendship', level, points: 1, target: 1 };
  return { name: 'friendship', level, points: pet.friendship % FRIENDSHIP_PER_LEVEL, target: FRIENDSHIP_PER_LEVEL };
}

/** The growth of an egg, or the friendship level of a hatched pet. */
export function PetProgress({ pet }) {
  const { t } = useTranslation('pet');
  const { name, level, points, target } = getProgress(pet);
  const label = t(`progress.${name}`, { level, points, target });
  return (
    <View style={styles.progress}>
      <ProgressBar progress={points / target} label={label} tone={pet.stage === 'egg' ? 'accent' : 'pink'} />
      <Text aria-hidden variant="footnote" color="secondary">
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { gap: SPACING.xs },
});
