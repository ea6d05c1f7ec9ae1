import { createBackgroundPhone } from '../test/backgroundPhone';

import { loadWidgetContent, refreshInBackground } from './backgroundWork';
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

test('the background task refreshes the widgets', async () => {
  const phone = await createBackgroundPhone();
  await refreshInBackground(phone.services);
  expect(phone.services.widgets.showTimeline).toHaveBeenCalledTimes(1);
});

test('before a place is known, the widget asks to open the app', async () => {
  const phone = await createBackgroundPhone({ lastSite: null });
  expect((await loadWidgetContent(phone.services)).title).toBe('Look up');
});
