export const MAX_GROWTH = 100;
export const FRIENDSHIP_PER_LEVEL = 60;
export const MAX_FRIENDSHIP_LEVEL = 4;
export const PET_MOODS = ['happy', 'content', 'hungry', 'asleep'];
export const NEW_PET = { growth: 0, friendship: 0, lastFedAt: null, toy: null };

/** The pet's appearances in order. Each starts at `minPoints` of growth plus friendship. */
export const PET_FORMS = [
  { id: 'plain', minPoints: 0 },
  { id: 'spotted', minPoints: 25 },
  { id: 'cracked', minPoints: 50 },
  { id: 'peeking', minPoints: 80 },
  { id: 'hatchling', minPoints: MAX_GROWTH },
  { id: 'scarf', minPoints: MAX_GROWTH + FRIENDSHIP_PER_LEVEL },
  { id: 'pendant', minPoints: MAX_GROWTH + 2 * FRIENDSHIP_PER_LEVEL },
  { id: 'crown', minPoints: MAX_GROWTH + 3 * FRIENDSHIP_PER_LEVEL },
];

const HOUR_MS = 60 * 60 * 1000;
const MAX_HOURS_BY_MOOD = { happy: 12, content: 72, hungry: 7 * 24, asleep: Infinity };
const BASE_GIFT_COINS = 4;

export function getPetStage({ growth }) {
  return growth >= MAX_GROWTH ? 'hatched' : 'egg';
}

export function getPetForm({ growth, friendship }) {
  return PET_FORMS.findLast(({ minPoints }) => growth + friendship >= minPoints).id;
}

export function getPetMood({ lastFedAt }, nowMs) {
  if (!lastFedAt) return 'asleep';
  const elapsedHours = (nowMs - Date.parse(lastFedAt)) / HOUR_MS;
  return PET_MOODS.find((mood) => elapsedHours < MAX_HOURS_BY_MOOD[mood]);
}

export function getFriendshipLevel({ friendship }) {
  return Math.min(1 + Math.floor(friendship / FRIENDSHIP_PER_LEVEL), MAX_FRIENDSHIP_LEVEL);
}

/** Returns the coins of the pet's daily gift: 0 from an egg, and from a pet that is hungry or asleep. */
export function getGiftCoins(pet, nowMs) {
  const isFed = ['happy', 'content'].includes(getPetMood(pet, nowMs));
  return getPetStage(pet) === 'hatched' && isFed ? BASE_GIFT_COINS + getFriendshipLevel(pet) : 0;
}

/** Returns `pet` after it receives a food or a toy. Growth beyond the cap becomes friendship. */
export function applyPetItem(pet, item, nowMs) {
  const growth = Math.min(pet.growth + item.growth, MAX_GROWTH);
  return {
    growth,
    friendship: pet.friendship + item.growth - (growth - pet.growth),
    lastFedAt: item.kind === 'petFood' ? new Date(nowMs).toISOString() : pet.lastFedAt,
    toy: item.kind === 'petToy' ? item.artwork : pet.toy,
  };
}
