// Stand-ins for the Kotlin and Swift modules that jest-expo lacks or leaves without results.
// Import this file before any library that looks up its native module.
import { noop } from 'es-toolkit';
import { NativeModules } from 'react-native';

export const storedValues = new Map();
export const playSound = jest.fn();

function createPermission(status) {
  return { status, granted: status === 'granted', canAskAgain: true, expires: 'never' };
}

class AudioPlayer {
  async seekTo() {}
  play() {
    playSound();
  }
}

class AudioRecorder {
  async prepareToRecordAsync() {}
}

export const expoModules = {
  ExpoAudio: { AudioPlayer, AudioRecorder, setAudioModeAsync: noop },
  ExpoCamera: { getCameraPermissionsAsync: async () => createPermission('granted') },
  // Overrides jest-expo's stand-in, with which libraries behave as in Expo Go.
  ExpoGo: false,
  ExpoNetwork: { getNetworkStateAsync: async () => ({ type: 'WIFI', isConnected: true }) },
  ExpoNotificationChannelGroupManager: {},
  ExpoNotificationChannelManager: { setNotificationChannelAsync: noop },
  ExpoNotificationPermissionsModule: { getPermissionsAsync: async () => createPermission('undetermined') },
  ExpoNotificationsEmitter: {
    getLastNotificationResponse: jest.fn(),
    clearLastNotificationResponse: noop,
    removeListeners: noop,
  },
  ExpoTopicSubscriptionModule: {},
  ExponentConstants: { executionEnvironment: 'bare', manifest: null },
};

Object.assign(globalThis.expo.modules, expoModules);

Object.assign(NativeModules, {
  AndroidWidget: { getWidgetInfo: async () => [] },
  NfcManager: { addListener: noop, removeListeners: noop, getConstants: () => ({}) },
  RNCDatePicker: {},
  RNCMaterialDatePicker: {},
  RNCMaterialTimePicker: {},
  RNCTimePicker: {},
  RNCWebViewModule: {},
  RNCAsyncStorage: {
    getAllKeys: (callback) => callback(null, [...storedValues.keys()]),
    multiGet(keys, callback) {
      const entries = keys.map((key) => [key, storedValues.get(key) ?? null]);
      callback(null, entries);
    },
    multiSet(entries, callback) {
      entries.forEach(([key, value]) => storedValues.set(key, value));
      callback(null);
    },
    multiRemove(keys, callback) {
      keys.forEach((key) => storedValues.delete(key));
      callback(null);
    },
  },
});
