import { createBackgroundPhone } from '../../../test/backgroundPhone';
import { ISTANBUL, NORTH_POLE, SYDNEY, TROMSO } from '../../../test/observers';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../astronomy/units';
import { updateSettings } from '../../state/settingsStore';
import { listAlertRules, updateAlertRule } from '../../storage/alertRepository';

import { checkAlerts } from './checkAlerts';

const ISTANBUL_SITE = { ...ISTANBUL, timeZone: 'Europe/Istanbul' };
const TROMSO_SITE = { ...TROMSO, timeZone: 'Europe/Oslo' };

let phone;

async function enableAlert(kind, settings = { liveOn: true }) {
  phone = await createBackgroundPhone(settings);
  await updateAlertRule(phone.storage, kind, { isEnabled: true });
}

const runCheck = (site = ISTANBUL_SITE) => checkAlerts(phone.services, phone.storage, site);
const listScheduled = () => [...phone.notifications.scheduled.values()];
const findPerseids = () => listScheduled().find(({ title }) => title === 'Perseids peak tonight');

describe('a shower alert', () => {
  beforeEach(() => enableAlert('meteor', { liveOn: false }));

  test.each([2027, 2031, 2099])('is scheduled for the evening of the peak in %d', async (year) => {
    phone.clock.timeMs = Date.UTC(year, 0, 15);
    await runCheck();
    expect(new Date(findPerseids().timeMs).toISOString()).toMatch(
      new RegExp(`^${year}-08-1[23]T1[78]`),
    );
  });

  test('is not scheduled where the radiant stays low', async () => {
    await runCheck({ ...SYDNEY, timeZone: 'Australia/Sydney' });
    expect(listScheduled()).not.toEqual([]);
    expect(findPerseids()).toBeUndefined();
  });

  test('is scheduled at the pole only for the polar night', async () => {
    await runCheck({ ...NORTH_POLE, timeZone: 'UTC' });
    expect(listScheduled().map(({ title }) => title)).toContain('Geminids peak tonight');
    expect(findPerseids()).toBeUndefined();
  });

  test('is shown once when it is switched on during the peak night', async () => {
    phone.clock.timeMs = Date.parse('2027-08-12T20:00Z');
    await runCheck();
    phone.clock.timeMs += HOUR_MS;
    await runCheck();
    expect(phone.notifications.shown).toMatchObject([{ title: 'Perseids peak tonight' }]);
  });

  test('is cancelled when it is switched off', async () => {
    await runCheck();
    await updateAlertRule(phone.storage, 'meteor', { isEnabled: false });
    await runCheck();
    expect(listScheduled()).toEqual([]);
  });

  test('is not scheduled without the permission', async () => {
    phone.notifications.getPermission = async () => 'denied';
    await runCheck();
    expect(listScheduled()).toEqual([]);
  });

  test('stays scheduled when a later check finds the disk full', async () => {
    await runCheck();
    const expected = listScheduled();
    jest.spyOn(phone.storage, 'write').mockRejectedValue(new Error('disk full'));
    await expect(runCheck()).rejects.toThrow('disk full');
    expect(listScheduled()).toEqual(expected);
  });
});

describe('a pass alert', () => {
  beforeEach(async () => {
    await enableAlert('iss');
    await runCheck();
  });

  test('gives the clock time of the pass, 15 minutes ahead', () => {
    const [{ title, timeMs }] = listScheduled();
    expect(title).toBe('The space station passes at 19:10');
    expect(new Date(timeMs).toISOString()).toMatch(/^2027-01-16T15:55/);
  });

  test('is cancelled when live is switched off', async () => {
    updateSettings({ liveOn: false });
    await runCheck();
    expect(listScheduled()).toEqual([]);
  });

  test('is not shown again between the alert and the pass', async () => {
    phone.clock.timeMs = listScheduled()[0].timeMs + 5 * MINUTE_MS;
    await runCheck();
    expect(phone.notifications.shown).toEqual([]);
  });

  test('is scheduled once when new elements move the pass', async () => {
    const firstTimeMs = listScheduled()[0].timeMs;
    for (const elements of phone.liveData.satellites.satellites) elements.epochMs += MINUTE_MS;
    phone.clock.timeMs += 12 * HOUR_MS;
    await runCheck();
    const shiftsMs = listScheduled().map(({ timeMs }) => timeMs - firstTimeMs);
    expect(shiftsMs.filter((shiftMs) => shiftMs < 45 * MINUTE_MS)).toEqual([
      expect.closeTo(MINUTE_MS, -4.5),
    ]);
  });

  test('stays scheduled while the server is unreachable', async () => {
    const expectedCount = listScheduled().length;
    phone.fetchLive.mockRejectedValue(new Error('offline'));
    phone.clock.timeMs += 13 * HOUR_MS;
    await runCheck();
    expect(listScheduled().length).toBeGreaterThanOrEqual(expectedCount);
  });
});

describe('the aurora alert', () => {
  beforeEach(() => enableAlert('aurora'));

  test('is shown once from dusk to dawn of a polar night', async () => {
    for (const time of ['2027-01-16T15:45Z', '2027-01-16T23:00Z', '2027-01-17T06:00Z']) {
      phone.clock.timeMs = Date.parse(time);
      await runCheck(TROMSO_SITE);
    }
    expect(phone.notifications.shown).toMatchObject([{ title: 'Aurora is possible now' }]);
  });

  test('is shown again on the next night', async () => {
    await runCheck(TROMSO_SITE);
    phone.clock.timeMs += DAY_MS;
    await runCheck(TROMSO_SITE);
    expect(phone.notifications.shown).toHaveLength(2);
  });

  test('is not shown before dark', async () => {
    phone.clock.timeMs = Date.parse('2027-01-16T11:00Z');
    await runCheck(TROMSO_SITE);
    expect(phone.notifications.shown).toEqual([]);
  });

  test('is not shown where the storm does not reach', async () => {
    await runCheck();
    expect(phone.notifications.shown).toEqual([]);
  });

  test('is not shown on a quiet night under the auroral oval', async () => {
    for (const interval of phone.liveData.kp.intervals) interval.kp = 2;
    await runCheck(TROMSO_SITE);
    expect(phone.notifications.shown).toEqual([]);
  });

  test('is not shown from stale data', async () => {
    phone.clock.timeMs = Date.parse('2027-01-16T11:00Z');
    await runCheck(TROMSO_SITE);
    phone.fetchLive.mockRejectedValue(new Error('offline'));
    phone.clock.timeMs += 8 * HOUR_MS;
    await runCheck(TROMSO_SITE);
    expect(phone.notifications.shown).toEqual([]);
  });
});

describe('the nova alert', () => {
  beforeEach(() => enableAlert('nova'));

  test.each([2 * DAY_MS, -HOUR_MS])(
    'is shown once when the clock moves by %d ms',
    async (stepMs) => {
      await runCheck();
      phone.clock.timeMs += stepMs;
      await runCheck();
      expect(phone.notifications.shown).toMatchObject([{ url: 'starthread://guide/hip-78322' }]);
    },
  );

  test.each(['quiet', 'unknown'])('is not shown while the state is %s', async (state) => {
    phone.liveData.nova.state = state;
    await runCheck();
    expect(phone.notifications.shown).toEqual([]);
  });

  test('records the times of its check and its notification', async () => {
    await runCheck();
    const { timeMs } = phone.clock;
    expect(await listAlertRules(phone.storage)).toMatchObject([
      { lastCheckedAtMs: timeMs, lastFiredAtMs: timeMs },
    ]);
  });

  test('is not recorded as checked while the server is unreachable', async () => {
    phone.fetchLive.mockRejectedValue(new Error('offline'));
    await runCheck();
    expect(await listAlertRules(phone.storage)).toMatchObject([{ lastCheckedAtMs: null }]);
  });
});
