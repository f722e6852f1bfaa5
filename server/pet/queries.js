import { getTaipeiDate } from '../../domain/dates.js';
import { applyPetItem, getGiftCoins, getPetMood, getPetStage, NEW_PET } from '../../domain/rewards/pet.js';
import { findRecordedReferences } from '../coins/ledger.js';

async function findStoredPet(client, userId) {
  const pet = await client.queryRow('select growth, friendship, last_fed_at, toy from pets where user_id = $1', [
    userId,
  ]);
  return pet ?? NEW_PET;
}

/** Returns the member's pet as `petSchema` describes it. */
export async function readPet(client, userId, nowMs = Date.now()) {
  const pet = await findStoredPet(client, userId);
  const collectedDates = await findRecordedReferences(client, userId, 'petGift', [getTaipeiDate(nowMs)]);
  return {
    ...pet,
    stage: getPetStage(pet),
    mood: getPetMood(pet, nowMs),
    giftCoins: getGiftCoins(pet, nowMs),
    isGiftCollected: collectedDates.length > 0,
  };
}

export async function savePet(client, userId, { growth, friendship, lastFedAt, toy }) {
  await client.query(
    `insert into pets (user_id, growth, friendship, last_fed_at, toy) values ($1, $2, $3, $4, $5)
     on conflict (user_id) do update set (growth, friendship, last_fed_at, toy) = ($2, $3, $4, $5)`,
    [userId, growth, friendship, lastFedAt, toy],
  );
}

/** The caller holds the member's lock. */
export async function givePetItem(client, userId, item) {
  await savePet(client, userId, applyPetItem(await findStoredPet(client, userId), item, Date.now()));
}
