import { createBackgroundPhone } from '../../../test/backgroundPhone';
import { createSiteFromTown } from '../../astronomy/townSite';
import { getTown } from '../../catalog/towns';
import { saveNight } from '../../storage/savedNightRepository';

import { updateNightWidget } from './nightWidget';

const BIRTH = {
  ...createSiteFromTown(getTown(745044)),
  id: 'birth',
  title: 'Deniz was born',
  occasion: 'birth',
  // 01:00 on 29 August in Istanbul.
  timeMs: Date.parse('1990-08-28T22:00Z'),
  isTimeKnown: true,
  createdAtMs: 2,
};
const WEDDING = { ...BIRTH, id: 'wedding', title: 'Our wedding', createdAtMs: 1 };

/** Resolves to the arguments of `showNight`. */
async function showNights(nights, language = 'en') {
  const { services, storage } = await createBackgroundPhone();
  for (const night of nights) await saveNight(storage, night);
  await updateNightWidget(services, storage, language);
  return services.widgets.showNight.mock.lastCall;
}

test('shows the night that was kept last, with its local date', async () => {
  const [content] = await showNights([BIRTH, WEDDING]);
  expect(content).toMatchObject({
    title: 'Deniz was born',
    caption: '29 Aug 1990',
    url: 'starthread://night/birth',
    chart: { starPath: expect.stringMatching(/^M/) },
  });
});

test('without a night, invites to keep one and has no chart', async () => {
  expect(await showNights([], 'tr')).toEqual([
    { title: 'Bir gece sakla', caption: 'Göğü burada görünür', url: 'starthread://nights' },
    undefined,
  ]);
});
