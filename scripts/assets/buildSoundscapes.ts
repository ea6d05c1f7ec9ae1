// Synthesises the looping sound of each journey. Every oscillator completes a whole number of
// cycles in one loop, and every bell's tail wraps round to the start, so a loop has no seam.
import { writeFileSync } from 'node:fs';

import { hashCell } from './sky/noise';
import { resolveOutputFile } from './sourcePackages';
import { encodeWav } from './wavFile';

const SAMPLE_RATE_HZ = 12_000;
const LOOP_SECONDS = 24;
const SAMPLE_COUNT = SAMPLE_RATE_HZ * LOOP_SECONDS;
const PEAK_AMPLITUDE = 0.6;
const WIND_PARTIAL_COUNT = 260;
const BELL_ATTACK_SECONDS = 0.03;
const BELL_DECAY_SECONDS = 1.7;

interface Soundscape {
  /** A sustained chord. It reaches above 400 Hz, below which a phone's speaker is weak. */
  chordHz: number[];
  /** A band of noise. */
  wind: { lowHz: number; highHz: number; amplitude: number };
  bells: { startSeconds: number; frequencyHz: number }[];
}

const SOUNDSCAPES: Record<string, Soundscape> = {
  // D major with an added ninth, and bells on its pentatonic scale.
  galaxy: {
    chordHz: [73.42, 146.83, 220, 329.63, 369.99, 440, 554.37],
    wind: { lowHz: 300, highHz: 2400, amplitude: 0.006 },
    bells: [
      { startSeconds: 1.5, frequencyHz: 880 },
      { startSeconds: 5.8, frequencyHz: 1318.51 },
      { startSeconds: 8.2, frequencyHz: 1174.66 },
      { startSeconds: 13.4, frequencyHz: 739.99 },
      { startSeconds: 17.1, frequencyHz: 1479.98 },
      { startSeconds: 20.3, frequencyHz: 987.77 },
    ],
  },
  // A minor, low, over a rumble.
  blackHole: {
    chordHz: [55, 110, 164.81, 220, 329.63, 440, 523.25, 659.26],
    wind: { lowHz: 45, highHz: 700, amplitude: 0.02 },
    bells: [
      { startSeconds: 3, frequencyHz: 440 },
      { startSeconds: 15, frequencyHz: 349.23 },
    ],
  },
};

/** A sine at the frequency nearest to `frequencyHz` that fits the loop. `phase` is in cycles. */
function sampleSine(frequencyHz: number, phase: number, sampleIndex: number): number {
  const cycleCount = Math.round(frequencyHz * LOOP_SECONDS);
  return Math.sin(2 * Math.PI * ((cycleCount * sampleIndex) / SAMPLE_COUNT + phase));
}

/** Adds a tone that swells one to three times in a loop. `seed` picks its phases. */
function addTone(
  samples: Float64Array,
  frequencyHz: number,
  amplitude: number,
  seed: number,
): void {
  const swellHz = (1 + Math.floor(3 * hashCell(seed, 0, 0))) / LOOP_SECONDS;
  const [swellPhase, phase] = [hashCell(seed, 1, 0), hashCell(seed, 2, 0)];
  for (let index = 0; index < SAMPLE_COUNT; index++) {
    const swell = 0.6 + 0.4 * sampleSine(swellHz, swellPhase, index);
    samples[index]! += amplitude * swell * sampleSine(frequencyHz, phase, index);
  }
}

function addBell(
  samples: Float64Array,
  startSeconds: number,
  frequencyHz: number,
  amplitude: number,
): void {
  const startIndex = Math.round(startSeconds * SAMPLE_RATE_HZ);
  for (let index = 0; index < SAMPLE_COUNT; index++) {
    const seconds = index / SAMPLE_RATE_HZ;
    const decay = Math.exp(-seconds / BELL_DECAY_SECONDS);
    const tone =
      sampleSine(frequencyHz, 0, index) + 0.2 * decay * sampleSine(2.01 * frequencyHz, 0, index);
    const envelope = Math.min(1, seconds / BELL_ATTACK_SECONDS) * decay;
    samples[(startIndex + index) % SAMPLE_COUNT]! += amplitude * envelope * tone;
  }
}

/** The two channels differ in phase and detuning, which widens the sound. */
function synthesizeChannel({ chordHz, wind, bells }: Soundscape, channel: number): Float64Array {
  const samples = new Float64Array(SAMPLE_COUNT);
  let seed = 1000 * channel;
  chordHz.forEach((frequencyHz, index) => {
    const amplitude = 0.2 / Math.sqrt(1 + index);
    addTone(samples, frequencyHz, amplitude, seed++);
    addTone(samples, frequencyHz + (channel === 0 ? 0.21 : -0.17), amplitude / 2, seed++);
    addTone(samples, 2 * frequencyHz, amplitude / 6, seed++);
  });
  for (let index = 0; index < WIND_PARTIAL_COUNT; index++) {
    const position = hashCell(index, channel, 1);
    const frequencyHz = wind.lowHz * (wind.highHz / wind.lowHz) ** position;
    addTone(
      samples,
      frequencyHz,
      wind.amplitude * Math.sin(Math.PI * position) * (1 - position),
      seed++,
    );
  }
  bells.forEach(({ startSeconds, frequencyHz }, index) => {
    const isNearSide = index % 2 === channel;
    addBell(samples, startSeconds, frequencyHz, isNearSide ? 0.13 : 0.05);
    // An echo from the other side.
    addBell(samples, startSeconds + 0.6, frequencyHz, isNearSide ? 0.02 : 0.05);
  });
  const peak = samples.reduce((highest, sample) => Math.max(highest, Math.abs(sample)), 0);
  return samples.map((sample) => (sample * PEAK_AMPLITUDE) / peak);
}

for (const [name, soundscape] of Object.entries(SOUNDSCAPES)) {
  const channels = [0, 1].map((channel) => synthesizeChannel(soundscape, channel));
  writeFileSync(resolveOutputFile(`sounds/${name}.wav`), encodeWav(channels, SAMPLE_RATE_HZ));
}
