import { createBackgroundPhone } from '../test/backgroundPhone';

import { DAY_MS, HOUR_MS, MINUTE_MS } from './astronomy/units';
import { loadWidgetContent, refreshInBackground } from './backgroundWork';
import { updateSettings } from './state/settingsStore';
import { updateAlertRule } from './storage/alertRepository';
import { ALERT_KINDS } from './storage/schema/alertRules';

const ISTANBUL_ID = 745044;

describe('with live off', () => {
  test('the background task and the widget make no request', async () => {
    const phone = await createBackgroundPhone();
    for (const kind of ALERT_KINDS) await updateAlertRule(phone.storage, kind, { isEnabled: true });
    await refreshInBackground(phone.services);
    await loadWidgetContent(phone.services);
    expect(phone.fetchLive).not.toHaveBeenCalled();
  });

  test('the widget says that the sky state is unknown', async () => {
    const phone = await createBackgroundPhone({ manualTownId: ISTANBUL_ID });
    expect((await loadWidgetContent(phone.services)).skyState).toBe('Sky state unknown');
  });
});

test('the background task checks the alerts', async () => {
  const phone = await createBackgroundPhone({ liveOn: true });
  await updateAlertRule(phone.storage, 'nova', { isEnabled: true });
  await refreshInBackground(phone.services);
  expect(phone.notifications.shown).toHaveLength(1);
});

describe('the widget timeline', () => {
  async function buildTimeline(settings) {
    const phone = await createBackgroundPhone({ manualTownId: ISTANBUL_ID, ...settings });
    await refreshInBackground(phone.services);
    return phone.services.widgets.showTimeline.mock.calls[0][0];
  }

  test('starts with the best sight, the Moon and the chance of a meteor', async () => {
    expect((await buildTimeline({}))[0].content).toMatchObject({
      title: 'Jupiter',
      summary: 'East now, highest at 03:14 ◇',
      moon: { name: 'First quarter' },
      meteors: { percent: expect.stringMatching(/^~\d+%$/) },
    });
  });

  test('has an entry at least every hour', async () => {
    const times = (await buildTimeline({})).map(({ timeMs }) => timeMs);
    const gaps = times.slice(1).map((timeMs, index) => timeMs - times[index]);
    expect(gaps.filter((gapMs) => gapMs <= 0 || gapMs > HOUR_MS + MINUTE_MS)).toEqual([]);
  });

  test('ends after three days by asking to open the app', async () => {
    const timeline = await buildTimeline({});
    expect(timeline.at(-1)).toMatchObject({
      timeMs: timeline[0].timeMs + 3 * DAY_MS,
      content: { summary: 'Open Starthread for tonight’s sky' },
    });
  });

  test('shows the cloud for twelve hours, with live on', async () => {
    const timeline = await buildTimeline({ liveOn: true });
    const getSkyState = (hourCount) =>
      timeline.findLast(({ timeMs }) => timeMs <= timeline[0].timeMs + hourCount * HOUR_MS).content
        .skyState;
    expect([getSkyState(11), getSkyState(12)]).toEqual(['Clear', 'Sky state unknown']);
  });

  test('is in the app’s language', async () => {
    expect((await buildTimeline({ language: 'tr' }))[0].content.title).toBe('Jüpiter');
  });
});

describe('a second refresh of the widgets', () => {
  async function countTimelines(changePhone) {
    const phone = await createBackgroundPhone({ manualTownId: ISTANBUL_ID });
    await refreshInBackground(phone.services);
    changePhone(phone);
    await refreshInBackground(phone.services);
    return phone.services.widgets.showTimeline.mock.calls.length;
  }

  test('is skipped within the hour', async () => {
    expect(await countTimelines(({ clock }) => (clock.timeMs += 59 * MINUTE_MS))).toBe(1);
  });

  test('runs after an hour', async () => {
    expect(await countTimelines(({ clock }) => (clock.timeMs += HOUR_MS))).toBe(2);
  });

  test('runs at once when the live setting changes', async () => {
    expect(await countTimelines(() => updateSettings({ liveOn: true }))).toBe(2);
  });
});

test('before a place is known, the widget asks to open the app', async () => {
  const phone = await createBackgroundPhone({ lastSite: null });
  expect((await loadWidgetContent(phone.services)).title).toBe('Look up');
});
