/** Describes how `pet` reacts to the `item` that it has just received. `type` is `hatch`, `petFood` or `petToy`. */
export function createReaction(pet, item) {
  // A pet that had already hatched turns all of an item's growth into friendship.
  const hasJustHatched = pet.stage === 'hatched' && pet.friendship < item.growth;
  return { key: pet.growth + pet.friendship, type: hasJustHatched ? 'hatch' : item.kind, artwork: item.artwork, pet };
}
