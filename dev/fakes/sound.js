export function createFakeSound() {
  const playedSounds = [];
  return {
    playedSounds,
    async play(name) {
      playedSounds.push(name);
    },
  };
}
