// Synthesizes assets/sounds/*.wav. Run with `node scripts/generateSounds.js`.
import { writeFile } from 'node:fs/promises';

const SAMPLE_RATE = 22_050;
const PEAK_AMPLITUDE = 0.6 * 32_767;
const ATTACK_SAMPLE_COUNT = 80;

/** Each note is `[frequencyHz, durationMs]`. */
const NOTES_BY_SOUND = {
  scan: [[1760, 110]],
  duplicate: [
    [659, 80],
    [659, 110],
  ],
  win: [
    [1047, 90],
    [1319, 90],
    [1568, 90],
    [2093, 360],
  ],
};

function synthesizeNote([frequencyHz, durationMs]) {
  const sampleCount = Math.round((SAMPLE_RATE * durationMs) / 1000);
  return Array.from({ length: sampleCount }, (_, index) => {
    // The envelope starts and ends at 0, which prevents clicks.
    const envelope = Math.min(index / ATTACK_SAMPLE_COUNT, 1 - index / sampleCount);
    return PEAK_AMPLITUDE * envelope * Math.sin((2 * Math.PI * frequencyHz * index) / SAMPLE_RATE);
  });
}

/** Encodes `samples` as 16-bit mono PCM. */
function encodeWav(samples) {
  const data = Buffer.from(Int16Array.from(samples).buffer);
  const header = Buffer.alloc(44);
  header.write('RIFF', 0);
  header.writeUInt32LE(36 + data.length, 4);
  header.write('WAVEfmt ', 8);
  header.writeUInt32LE(16, 16); // Format chunk size
  header.writeUInt16LE(1, 20); // PCM
  header.writeUInt16LE(1, 22); // Channel count
  header.writeUInt32LE(SAMPLE_RATE, 24);
  header.writeUInt32LE(SAMPLE_RATE * 2, 28); // Byte rate
  header.writeUInt16LE(2, 32); // Block alignment
  header.writeUInt16LE(16, 34); // Bits per sample
  header.write('data', 36);
  header.writeUInt32LE(data.length, 40);
  return Buffer.concat([header, data]);
}

for (const [name, notes] of Object.entries(NOTES_BY_SOUND)) {
  await writeFile(new URL(`../assets/sounds/${name}.wav`, import.meta.url), encodeWav(notes.flatMap(synthesizeNote)));
}
