import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { mapValues, once } from 'es-toolkit';
import duplicateSource from '../../assets/sounds/duplicate.wav';
import scanSource from '../../assets/sounds/scan.wav';
import winSource from '../../assets/sounds/win.wav';

const SOURCES = { scan: scanSource, duplicate: duplicateSource, win: winSource };

async function createPlayers() {
  // A beep must respect the silent switch and must not pause the user's music.
  await setAudioModeAsync({ playsInSilentMode: false, interruptionMode: 'mixWithOthers' });
  return mapValues(SOURCES, (source) => createAudioPlayer(source, { keepAudioSessionActive: true }));
}

export function createSound() {
  const getPlayers = once(createPlayers);
  return {
    /** @param name `scan`, `duplicate` or `win`. */
    async play(name) {
      const player = (await getPlayers())[name];
      // A player stays at the end of its source after playback.
      await player.seekTo(0);
      player.play();
    },
  };
}
