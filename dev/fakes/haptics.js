export function createFakeHaptics() {
  const playedEffects = [];
  return {
    playedEffects,
    async play(name) {
      playedEffects.push(name);
    },
  };
}
