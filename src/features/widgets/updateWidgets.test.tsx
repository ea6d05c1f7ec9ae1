import { flattenObject } from 'es-toolkit';

import { createBackgroundPhone } from '../../../test/backgroundPhone';
import { createSiteFromTown } from '../../astronomy/townSite';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../astronomy/units';
import { getTown } from '../../catalog/towns';
import { updateSettings } from '../../state/settingsStore';

import { updateWidgets } from './updateWidgets';

const ISTANBUL = createSiteFromTown(getTown(745044));

async function buildTimeline(settings) {
  const { services, storage } = await createBackgroundPhone(settings);
  await updateWidgets(services, storage, ISTANBUL);
  return services.widgets.showTimeline.mock.calls[0][0];
}

describe('the timeline from 22:00 in Istanbul, with live on', () => {
  let timeline;
  const findContent = (hourCount) =>
    timeline.findLast(({ timeMs }) => timeMs <= timeline[0].timeMs + hourCount * HOUR_MS).content;

  beforeAll(async () => {
    timeline = await buildTimeline({ liveOn: true });
  });

  test('starts with the best sight, the Moon and the chance of a meteor', () => {
    expect(findContent(0)).toMatchObject({
      title: 'Jupiter',
      summary: 'East now, highest at 03:14\u00A0◇',
      picture: [{ name: 'jupiter' }],
      moon: { name: 'First quarter' },
      meteors: { percent: expect.stringMatching(/^~\d+%$/) },
    });
  });

  test('has a chart in its first entry only', () => {
    expect(timeline.filter(({ content }) => content.chart)).toEqual([timeline[0]]);
  });

  test('changes every hour of the night', () => {
    expect(new Set([0, 1, 2, 3, 4, 5].map(findContent)).size).toBe(6);
  });

  test('keeps one entry through the afternoon', () => {
    expect(findContent(18)).toBe(findContent(14));
  });

  test('shows the cloud for twelve hours', () => {
    expect([findContent(11).skyState, findContent(12).skyState]).toEqual([
      'Clear',
      'Sky state unknown',
    ]);
  });

  test('ends after three days by asking to open the app', () => {
    expect(timeline.at(-1)).toMatchObject({
      timeMs: timeline[0].timeMs + 3 * DAY_MS,
      content: { summary: 'Open Starthread for tonight’s sky' },
    });
  });

  test('holds no null or undefined, which iOS cannot store', () => {
    const values = Object.values(flattenObject({ timeline }));
    expect(values.filter((value) => value === null || value === undefined)).toEqual([]);
  });
});

test('the timeline is in the app’s language', async () => {
  expect((await buildTimeline({ language: 'tr' }))[0].content.title).toBe('Jüpiter');
});

describe('a second update', () => {
  async function countTimelines(changePhone) {
    const { services, storage, clock } = await createBackgroundPhone();
    await updateWidgets(services, storage, ISTANBUL);
    changePhone(clock);
    await updateWidgets(services, storage, ISTANBUL);
    return services.widgets.showTimeline.mock.calls.length;
  }

  test('is skipped within the hour', async () => {
    expect(await countTimelines((clock) => (clock.timeMs += 59 * MINUTE_MS))).toBe(1);
  });

  test('runs after an hour', async () => {
    expect(await countTimelines((clock) => (clock.timeMs += HOUR_MS))).toBe(2);
  });

  test('runs at once when the live setting changes', async () => {
    expect(await countTimelines(() => updateSettings({ liveOn: true }))).toBe(2);
  });
});
