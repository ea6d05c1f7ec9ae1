import { readFileSync } from 'node:fs';

import { WaveFile } from 'wavefile';

import { resolveOutputFile } from '../../../scripts/assets/sourcePackages';

/** A click makes it large. `index` wraps at the ends. */
function computeSecondDifference(samples, index) {
  return Math.abs(samples.at(index - 2) - 2 * samples.at(index - 1) + samples.at(index));
}

test.each(['galaxy', 'blackHole'])('the %s sound is as smooth at its seam as inside', (name) => {
  const channels = new WaveFile(readFileSync(resolveOutputFile(`sounds/${name}.wav`))).getSamples();
  for (const samples of channels) {
    const innerDifferences = Array.from({ length: 2000 }, (_, index) =>
      computeSecondDifference(samples, index + 2),
    );
    const seamDifference = Math.max(
      computeSecondDifference(samples, 0),
      computeSecondDifference(samples, 1),
    );
    expect(seamDifference).toBeLessThanOrEqual(Math.max(...innerDifferences));
  }
});
