import { readFileSync } from 'node:fs';

import { WaveFile } from 'wavefile';

import { resolveOutputFile } from '../../../scripts/assets/sourcePackages';

/** The size of the second difference at `index`, which a click makes large. It wraps at the ends. */
function measureKink(samples, index) {
  return Math.abs(samples.at(index - 2) - 2 * samples.at(index - 1) + samples.at(index));
}

test.each(['galaxy', 'blackHole'])('the %s sound is as smooth at its seam as inside', (name) => {
  const channels = new WaveFile(readFileSync(resolveOutputFile(`sounds/${name}.wav`))).getSamples();
  for (const samples of channels) {
    const innerKinks = Array.from({ length: 2000 }, (_, index) => measureKink(samples, index + 2));
    const seamKink = Math.max(measureKink(samples, 0), measureKink(samples, 1));
    expect(seamKink).toBeLessThanOrEqual(Math.max(...innerKinks));
  }
});
