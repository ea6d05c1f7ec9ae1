import { formatQuantity } from '../../text/formatQuantity';

import { createCoverageFigure } from './eventFigures';

function formatCoverage(obscuration) {
  const event = {
    local: { occulter: 'moon', bestPhase: { obscuration } },
    viewing: { objectId: 'sun' },
  };
  return formatQuantity(createCoverageFigure(event), 'en', 'metric');
}

test('never rounds a partial eclipse up to 100%', () => {
  expect(formatCoverage(0.9996)).toBe('99%');
});

test('shows a total eclipse as 100%', () => {
  expect(formatCoverage(1)).toBe('100%');
});
