import { setImmediate as flushPromises } from 'node:timers/promises';
import * as Brightness from 'expo-brightness';
import { Platform } from 'react-native';
import { createBrightness } from '../../services/device/brightness.js';

jest.mock('expo-brightness', () => ({
  getBrightnessAsync: jest.fn(),
  setBrightnessAsync: jest.fn(),
  restoreSystemBrightnessAsync: jest.fn(),
}));

const SYSTEM_LEVEL = 0.3;
let level;

beforeEach(() => {
  jest.clearAllMocks();
  level = SYSTEM_LEVEL;
  Brightness.getBrightnessAsync.mockImplementation(async () => level);
  Brightness.setBrightnessAsync.mockImplementation(async (nextLevel) => (level = nextLevel));
  Brightness.restoreSystemBrightnessAsync.mockImplementation(async () => (level = SYSTEM_LEVEL));
});

test('raises the brightness to the maximum', async () => {
  createBrightness().acquireMaximum();
  await flushPromises();

  expect(level).toBe(1);
});

test("restores the brightness, on Android by returning to the system's", async () => {
  const release = createBrightness().acquireMaximum();
  await flushPromises();

  release();
  await flushPromises();

  expect(level).toBe(SYSTEM_LEVEL);
  expect(Brightness.restoreSystemBrightnessAsync).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
});

test('stays at the maximum while another screen needs it', async () => {
  const brightness = createBrightness();
  const release = brightness.acquireMaximum();
  brightness.acquireMaximum();
  await flushPromises();

  release();
  release();
  await flushPromises();

  expect(level).toBe(1);
});

test('restores the original level after one screen hands over to another', async () => {
  const brightness = createBrightness();
  const releaseFirst = brightness.acquireMaximum();
  await flushPromises();
  releaseFirst();
  const releaseSecond = brightness.acquireMaximum();
  await flushPromises();

  releaseSecond();
  await flushPromises();

  expect(level).toBe(SYSTEM_LEVEL);
});
