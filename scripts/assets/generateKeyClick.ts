// Writes assets/key-click.wav. Run with `npx tsx scripts/assets/generateKeyClick.ts`.
import { writeFileSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_PATH = path.join(__dirname, '../../assets/key-click.wav');

const SAMPLE_RATE_HZ = 48_000;
const BYTES_PER_SAMPLE = 2;
const MAX_SAMPLE_VALUE = 32_767;
const HEADER_SIZE = 44;

const DURATION_SECONDS = 0.04;
const ATTACK_SECONDS = 0.0005;

/** Damped sine waves, summed. Phone speakers reproduce little below 500 Hz. */
const PARTIALS = [
  { frequencyHz: 900, amplitude: 0.3, decaySeconds: 0.004 },
  { frequencyHz: 2100, amplitude: 0.14, decaySeconds: 0.002 },
];

/** Returns the waveform at `timeSeconds`, between -1 and 1. */
function computeSample(timeSeconds: number): number {
  let sample = 0;
  for (const { frequencyHz, amplitude, decaySeconds } of PARTIALS) {
    const envelope = amplitude * Math.exp(-timeSeconds / decaySeconds);
    sample += envelope * Math.sin(2 * Math.PI * frequencyHz * timeSeconds);
  }
  return sample * Math.min(1, timeSeconds / ATTACK_SECONDS);
}

/** Encodes `samples` as a mono, 16-bit PCM WAV file. */
function encodeWav(samples: number[]): Buffer {
  const dataSize = samples.length * BYTES_PER_SAMPLE;
  const wav = Buffer.alloc(HEADER_SIZE + dataSize);

  wav.write('RIFF', 0);
  wav.writeUInt32LE(wav.length - 8, 4); // Size after this field
  wav.write('WAVE', 8);
  wav.write('fmt ', 12);
  wav.writeUInt32LE(16, 16); // Format chunk size
  wav.writeUInt16LE(1, 20); // PCM
  wav.writeUInt16LE(1, 22); // Channel count
  wav.writeUInt32LE(SAMPLE_RATE_HZ, 24);
  wav.writeUInt32LE(SAMPLE_RATE_HZ * BYTES_PER_SAMPLE, 28); // Bytes per second
  wav.writeUInt16LE(BYTES_PER_SAMPLE, 32); // Bytes per frame
  wav.writeUInt16LE(BYTES_PER_SAMPLE * 8, 34); // Bits per sample
  wav.write('data', 36);
  wav.writeUInt32LE(dataSize, 40);

  samples.forEach((sample, index) => {
    wav.writeInt16LE(Math.round(sample * MAX_SAMPLE_VALUE), HEADER_SIZE + index * BYTES_PER_SAMPLE);
  });
  return wav;
}

const sampleCount = Math.round(DURATION_SECONDS * SAMPLE_RATE_HZ);
const clickSamples = Array.from({ length: sampleCount }, (_, index) =>
  computeSample(index / SAMPLE_RATE_HZ),
);
writeFileSync(OUTPUT_PATH, encodeWav(clickSamples));
