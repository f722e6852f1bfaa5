import * as Brightness from 'expo-brightness';
import { Platform } from 'react-native';

export function createBrightness() {
  const holders = new Set();
  // Null unless the brightness is raised.
  let previousLevel = null;
  let lastUpdate = Promise.resolve();

  async function raiseLevel() {
    previousLevel = await Brightness.getBrightnessAsync();
    await Brightness.setBrightnessAsync(1);
  }

  // Android overrides the level for this activity only. iOS changes the system's level, which must be set back.
  async function restoreLevel() {
    if (Platform.OS === 'android') await Brightness.restoreSystemBrightnessAsync();
    else await Brightness.setBrightnessAsync(previousLevel);
    previousLevel = null;
  }

  async function updateLevel() {
    const isRaised = previousLevel !== null;
    if (holders.size > 0 && !isRaised) await raiseLevel();
    else if (holders.size === 0 && isRaised) await restoreLevel();
  }

  // Updates run in sequence, so that the maximum is never read as the level to restore.
  function scheduleUpdate() {
    lastUpdate = lastUpdate.then(updateLevel).catch((error) => console.warn('brightness update failed', error));
  }

  return {
    /** Raises the brightness until every caller has called its returned function, which is idempotent. */
    acquireMaximum() {
      const holder = Symbol('holder');
      holders.add(holder);
      scheduleUpdate();
      return () => {
        holders.delete(holder);
        scheduleUpdate();
      };
    },
  };
}
