import { CONSTELLATIONS } from '../constellations';
import { DEEP_SKY_OBJECTS } from '../deepSky';
import { INVISIBLE_OBJECTS, SPACECRAFT } from '../invisibleLayer';
import { getSkyObject, NON_STELLAR_OBJECTS } from '../objects';
import { SOLAR_SYSTEM_BODIES } from '../solarSystem';
import { getStar, getStarTable, T_CORONAE_BOREALIS } from '../stars';

import { getObjectFacts } from './objectFacts';

const TIME_MS = Date.UTC(2027, 0, 15);
const stars = Array.from({ length: getStarTable().count }, (_, index) => getStar(index));
const allFacts = [...NON_STELLAR_OBJECTS, ...stars, T_CORONAE_BOREALIS].flatMap((object) =>
  getObjectFacts(object, TIME_MS),
);

const hasWrittenFact = (object) => !getObjectFacts(object, TIME_MS)[0].id.includes('.derived-');

function getLightText(id, timeMs = TIME_MS) {
  return getObjectFacts(getSkyObject(id), timeMs).find((fact) => fact.id === `${id}.derived-light`)
    .text;
}

describe('getObjectFacts', () => {
  it.each([
    ['solar-system body', SOLAR_SYSTEM_BODIES],
    ['one of the 50 brightest stars', stars.slice(0, 50)],
    ['constellation', CONSTELLATIONS],
    ['object of the invisible layer', [...SPACECRAFT, ...INVISIBLE_OBJECTS]],
  ])('has a written fact for every %s', (_, objects) => {
    expect(objects.filter((object) => !hasWrittenFact(object))).toEqual([]);
  });

  it('has written facts for at least 30 deep-sky objects', () => {
    expect(DEEP_SKY_OBJECTS.filter(hasWrittenFact).length).toBeGreaterThanOrEqual(30);
  });

  it('fits every fact of every object on a poster, in both languages', () => {
    const texts = allFacts.flatMap(({ text }) => [text.en, text.tr]);
    expect(
      texts.filter((text) => text.length < 20 || text.length > 110 || /NaN|undefined/.test(text)),
    ).toEqual([]);
  });

  it('gives each fact its own id', () => {
    expect(new Set(allFacts.map(({ id }) => id)).size).toBe(allFacts.length);
  });

  it('dates the light of a near star to the year', () => {
    expect(getLightText('hip-24608').en).toBe('This light left the star in 1984.');
  });

  it('dates the light from the time of the sky', () => {
    expect(getLightText('hip-32349', Date.UTC(1990, 0, 1)).tr).toBe(
      'Bu ışık yıldızdan 1981 yılında yola çıktı.',
    );
  });

  it('rounds the year of a star with a less certain distance', () => {
    expect(getLightText('hip-49669').en).toBe('This light left the star around 1950.');
  });

  it('names no year for a debated distance', () => {
    expect(getLightText('hip-27989').en).toBe(
      'This light travelled for roughly 500 years to reach you.',
    );
  });

  it('gives only a lower bound for a parallax that is barely measured', () => {
    // 0.19 ± 0.127 mas puts the star between 10,000 and 52,000 light-years away.
    expect(getLightText('hip-65247').en).toBe(
      'This light probably travelled for over 10,000 years to reach you.',
    );
  });

  it('writes millions of years in the number format of each language', () => {
    expect(getLightText('dso-M33')).toEqual({
      en: expect.stringContaining('2.7 million'),
      tr: expect.stringContaining('2,7 milyon'),
    });
  });

  it.each(['satellite', 'aircraft'])('has a fact for any %s', (kind) => {
    expect(getObjectFacts({ id: `${kind}-1`, kind }, TIME_MS)[0].id).toMatch(
      new RegExp(`^${kind}\\.`),
    );
  });
});
