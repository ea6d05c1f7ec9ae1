import { ISTANBUL, NORTH_POLE, SOUTH_POLE } from '../test/observers';
import { createScene, showScene } from '../test/skyScenes';

import { BODY_IDS } from './astronomy/bodies';
import { searchEvents } from './astronomy/events/localEvents';
import { forecastNights } from './astronomy/moonlessNights';
import { findRiseAndSet } from './astronomy/riseSet';
import { findSharedSights } from './astronomy/sharedSights';
import { runToCompletion } from './astronomy/slices';
import { planTonight } from './astronomy/tonight/tonightPlan';
import { findViewingTime } from './astronomy/viewingTime';
import { getSkyObject } from './catalog/objects';
import { describeSky } from './features/narration/describeSky';
import { createWidgetContent } from './features/widgets/widgetContent';

const DATE_LINE_EAST = { latitudeDeg: 66.56, longitudeDeg: 180, elevationM: 0 };
const DATE_LINE_WEST = { latitudeDeg: 0, longitudeDeg: -180, elevationM: 0 };

const SKIES = [
  ['the North Pole in 1900', NORTH_POLE, 'Arctic/Longyearbyen', '1900-01-01T00:00Z'],
  ['the South Pole in 2100', SOUTH_POLE, 'Antarctica/McMurdo', '2100-12-31T10:00Z'],
  ['the South Pole at an equinox', SOUTH_POLE, 'Antarctica/McMurdo', '2027-03-20T20:00Z'],
  ['180° east in the midnight sun', DATE_LINE_EAST, 'Asia/Anadyr', '2027-06-21T12:00Z'],
  ['180° east in 2100', DATE_LINE_EAST, 'Asia/Anadyr', '2100-12-31T10:00Z'],
  [
    '180° west with a clock reset to 1970',
    DATE_LINE_WEST,
    'Pacific/Kiritimati',
    '1970-01-01T00:00Z',
  ],
];

const OBJECTS = [...BODY_IDS, 'hip-11767', 'constellation-Oct', 'shower-PER'].map(getSkyObject);

/** The keys under which `value` holds NaN, or text into which a missing value has leaked. */
function findInvalidKeys(value) {
  const invalidKeys = [];
  JSON.stringify(value, (key, member) => {
    const isInvalidText = typeof member === 'string' && /NaN|undefined|\{\{/.test(member);
    if (isInvalidText || Number.isNaN(member)) invalidKeys.push(key);
    return member;
  });
  return invalidKeys;
}

describe.each(SKIES)('for %s', (_skyName, position, timeZone, time) => {
  const observer = { ...position, timeZone, townName: 'Town' };
  const nowMs = Date.parse(time);
  const conditions = { observer, skyDarkness: 'dark' };
  const createPlan = () =>
    runToCompletion(planTonight({ ...conditions, nowMs, cloudForecast: null, stationPasses: [] }));

  function listEvents() {
    const events = [];
    const query = { nowMs, filter: 'highlights', conditions };
    runToCompletion(searchEvents(query, new Map(), (event) => events.push(event)));
    return events;
  }

  test.each([
    ['the sky view', () => BODY_IDS.map(showScene(createScene({ time, observer })).locate)],
    ['the plan for tonight', createPlan],
    [
      'the widget',
      () => createWidgetContent(createPlan(), nowMs, null, { site: observer, language: 'tr' }),
    ],
    ['rise and set', () => OBJECTS.map((object) => findRiseAndSet(object, nowMs, observer))],
    ['the viewing time', () => OBJECTS.map((object) => findViewingTime(object, nowMs, observer))],
    ['the moonless nights', () => runToCompletion(forecastNights(nowMs, observer))],
    ['the events', listEvents],
    ['the shared sights', () => findSharedSights(nowMs, [observer, ISTANBUL])],
    ['the narration', () => describeSky({ timeMs: nowMs, observer, direction: [0, 0, 1] }, 'en')],
  ])('computes %s without an invalid value', (_name, compute) => {
    expect(findInvalidKeys(compute())).toEqual([]);
  });
});
