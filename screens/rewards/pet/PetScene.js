import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getPetForm } from '../../../domain/rewards/pet.js';
import { ItemShape } from '../shop/ItemArtwork.js';
import { MOTIONS } from './motions.js';
import { PetBody, ShellCap } from './PetBody.js';
import { AnimatedSceneLayer, SceneLayer } from './SceneLayer.js';
import { Backdrop, Confetti, Hearts, MoodSymbol, NestFront } from './sceneShapes.js';

const BODY_MOTIONS = { petFood: 'chew', petToy: 'hop', hatch: 'hatchChick', touch: 'wiggle' };
const TOY_TRANSFORM = 'translate(146 142) scale(0.82)';
const FOOD_TRANSFORM = 'translate(76 104) scale(0.75)';

/** Returns the layers from back to front, each `{ name, shape }` with an optional `motionName`. */
function buildLayers(pet, reaction, restMotionName) {
  const type = reaction?.type;
  const isHatching = type === 'hatch';
  const body = <PetBody form={getPetForm(pet)} expression={reaction ? 'delighted' : pet.mood} />;
  const toy = <ItemShape artwork={pet.toy} transform={TOY_TRANSFORM} />;
  const food = <ItemShape artwork={reaction?.artwork} transform={FOOD_TRANSFORM} />;
  return [
    { name: 'backdrop', shape: <Backdrop /> },
    isHatching && { name: 'confetti', motionName: 'confetti', shape: <Confetti /> },
    { name: 'body', motionName: BODY_MOTIONS[type] ?? restMotionName, shape: body },
    isHatching && { name: 'egg', motionName: 'hatchEgg', shape: <PetBody form="peeking" expression="delighted" /> },
    isHatching && { name: 'shell', motionName: 'hatchShell', shape: <ShellCap /> },
    { name: 'nest', shape: <NestFront /> },
    pet.toy && { name: 'toy', motionName: type === 'petToy' ? 'toy' : null, shape: toy },
    type === 'petFood' && { name: 'food', motionName: 'food', shape: food },
    reaction && !isHatching && { name: 'hearts', motionName: 'hearts', shape: <Hearts /> },
    !reaction && { name: 'mood', shape: <MoodSymbol mood={pet.mood} /> },
  ].filter(Boolean);
}

/** The pet in its nest. Each new `reaction` plays once; without one, the pet plays the motion `restMotionName`. */
export function PetScene({ pet, reaction, size, restMotionName = 'wiggle' }) {
  const { t } = useTranslation('pet');
  const label = t('sceneLabel', { form: t(`forms.${getPetForm(pet)}`), mood: t(`moods.${pet.mood}`) });
  return (
    <View
      key={reaction?.key}
      accessible
      role="img"
      aria-label={label}
      style={[styles.scene, { width: size, height: size }]}
    >
      {buildLayers(pet, reaction, restMotionName).map(({ name, motionName, shape }) => {
        const Layer = motionName ? AnimatedSceneLayer : SceneLayer;
        return (
          <Layer key={name} size={size} motion={MOTIONS[motionName]}>
            {shape}
          </Layer>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  scene: { alignSelf: 'center' },
});
