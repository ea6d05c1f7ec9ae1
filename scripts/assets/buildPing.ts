import { writeFileSync } from 'node:fs';

import { resolveOutputFile } from './sourcePackages';
import { encodeWav } from './wavFile';

const SAMPLE_RATE_HZ = 22_050;
const DURATION_SECONDS = 0.4;
const ATTACK_SECONDS = 0.004;

/** A soft bell on E6. */
const PARTIALS = [
  { frequencyHz: 1318.5, amplitude: 0.5, decaySeconds: 0.07 },
  { frequencyHz: 2637, amplitude: 0.12, decaySeconds: 0.04 },
  { frequencyHz: 3950, amplitude: 0.05, decaySeconds: 0.02 },
];

const samples = Float64Array.from({ length: SAMPLE_RATE_HZ * DURATION_SECONDS }, (_, index) => {
  const seconds = index / SAMPLE_RATE_HZ;
  const tone = PARTIALS.reduce(
    (sum, { frequencyHz, amplitude, decaySeconds }) =>
      sum +
      amplitude * Math.exp(-seconds / decaySeconds) * Math.sin(2 * Math.PI * frequencyHz * seconds),
    0,
  );
  return tone * Math.min(1, seconds / ATTACK_SECONDS);
});

writeFileSync(resolveOutputFile('sounds/ping.wav'), encodeWav([samples], SAMPLE_RATE_HZ));
