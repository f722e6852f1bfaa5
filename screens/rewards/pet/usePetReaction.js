import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { getPetForm } from '../../../domain/rewards/pet.js';
import { patchPet } from '../../../store/rewards/thunks.js';

const REACTION_VISIBLE_MS = 4000;

function getHeadlineKey(pet, reaction) {
  if (reaction) return `reactions.${reaction.type}`;
  if (!pet.lastFedAt) return 'headlines.new';
  if (['hungry', 'asleep'].includes(pet.mood)) return `headlines.${pet.mood}`;
  if (pet.stage === 'egg') return `headlines.${getPetForm(pet)}`;
  return pet.isGiftCollected ? 'headlines.hatched' : 'headlines.gift';
}

/** Holds a reaction for as long as it is shown. Returns it with the pet to draw and the pet's headline. */
export function usePetReaction(storedPet) {
  const { t } = useTranslation('pet');
  const dispatch = useDispatch();
  const [reaction, setReaction] = useState(null);
  const pet = reaction?.pet ?? storedPet;

  useEffect(() => {
    if (!reaction) return undefined;
    // Stored only after the reaction has rendered, or a hatched pet would appear one frame before its animation.
    if (reaction.pet) dispatch(patchPet(reaction.pet));
    const timeoutId = setTimeout(() => setReaction(null), REACTION_VISIBLE_MS);
    return () => clearTimeout(timeoutId);
  }, [dispatch, reaction]);

  return { pet, reaction, startReaction: setReaction, headline: t(getHeadlineKey(pet, reaction)) };
}
