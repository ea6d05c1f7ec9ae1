import fc from 'fast-check';

import { IZMIR } from '../../../test/observers';
import { LANGUAGES } from '../../text/language';

import { listNightFacts, describeNight } from './describeNight';
import { computeNightSky } from './nightSky';

const computeIzmirSky = (time) => computeNightSky(Date.parse(time), IZMIR);

test('tells of the highest bright star and of a planet beside the Moon', () => {
  expect(describeNight(computeIzmirSky('1990-08-31T18:40Z'), 'past', 'en')).toMatch(
    /Vega burned almost straight overhead\. Saturn kept the waxing Moon company\.$/,
  );
});

test('says that the Sun was up at a daytime moment', () => {
  expect(describeNight(computeIzmirSky('1990-08-29T10:00Z'), 'past', 'en')).toMatch(
    /^The Sun was up/,
  );
});

test('does not place a new Moon in the sky', () => {
  expect(describeNight(computeIzmirSky('1999-08-11T09:00Z'), 'past', 'en')).toContain(
    'The Moon was new',
  );
});

test('tells a night that is yet to come in the future tense', () => {
  expect(describeNight(computeIzmirSky('2090-08-29T18:40Z'), 'future', 'en')).toContain(
    'Vega will burn',
  );
});

test('gives the light time of the planet in its fact', () => {
  const [planetFact] = listNightFacts(computeIzmirSky('1990-08-29T18:40Z'), 'past');
  expect(planetFact.text.en).toBe(
    'Saturn stood a third of the way up in the south, its light 77 minutes old.',
  );
});

test('every place and date has complete sentences about objects above the horizon', () => {
  const times = fc.integer({ min: Date.UTC(1900, 0), max: Date.UTC(2100, 11, 31) });
  const observers = fc.record({
    latitudeDeg: fc.integer({ min: -90, max: 90 }),
    longitudeDeg: fc.integer({ min: -180, max: 180 }),
    elevationM: fc.constant(0),
  });
  fc.assert(
    fc.property(
      times,
      observers,
      fc.constantFrom(...LANGUAGES),
      fc.constantFrom('past', 'future'),
      (timeMs, observer, language, tense) => {
        const sky = computeNightSky(timeMs, observer);
        const facts = listNightFacts(sky, tense).map(({ text }) => text[language]);
        expect(sky.star.position.isUp).toBe(true);
        for (const text of [describeNight(sky, tense, language), ...facts]) {
          expect(text).toMatch(/^\p{Lu}.*\.$/u);
          expect(text).not.toMatch(/NaN|undefined|\{\{|nights\./);
        }
      },
    ),
    { seed: 1 },
  );
});
