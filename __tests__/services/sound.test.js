import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { createSound } from '../../services/device/sound.js';

jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }));

function mockPlayers() {
  const calls = [];
  let playerCount = 0;
  createAudioPlayer.mockImplementation(() => {
    playerCount += 1;
    const name = `player${playerCount}`;
    return { seekTo: (seconds) => calls.push(`${name}.seekTo(${seconds})`), play: () => calls.push(`${name}.play()`) };
  });
  return calls;
}

test('rewinds the same player for a repeated sound', async () => {
  const calls = mockPlayers();
  const sound = createSound();

  await sound.play('scan');
  await sound.play('scan');

  expect(calls).toEqual(['player1.seekTo(0)', 'player1.play()', 'player1.seekTo(0)', 'player1.play()']);
});

test('respects silent mode and leaves other audio playing', async () => {
  mockPlayers();

  await createSound().play('win');

  expect(setAudioModeAsync).toHaveBeenCalledWith({ playsInSilentMode: false, interruptionMode: 'mixWithOthers' });
});
