import { CONSTELLATIONS, getConstellation } from './constellations';
import { DEEP_SKY_OBJECTS } from './deepSky';
import { describeObjectCaption, describeObjectType } from './objectType';
import { getSkyObject, NON_STELLAR_OBJECTS } from './objects';
import { getStar } from './stars';

describe('getSkyObject', () => {
  it.each([
    ['jupiter', 'planet', 'Jüpiter'],
    ['hip-11767', 'star', 'Kutup Yıldızı'],
    ['hip-78322', 'star', 'T Coronae Borealis'],
    ['constellation-Ori', 'constellation', 'Avcı'],
    ['asterism-BigDipper', 'asterism', 'Büyük Kepçe'],
    ['dso-M45', 'deepSky', 'Ülker'],
    ['voyager-1', 'spacecraft', 'Voyager 1'],
    ['sagittarius-a-star', 'invisible', 'Sagittarius A*'],
    ['shower-PER', 'shower', 'Perseidler'],
  ])('resolves %s', (id, kind, turkishName) => {
    expect(getSkyObject(id)).toMatchObject({ id, kind, name: { tr: turkishName } });
  });

  it.each(['', 'pluto', 'hip-1', 'hip-032349', 'satellite-25544', 'constructor'])(
    'returns undefined for "%s"',
    (id) => {
      expect(getSkyObject(id)).toBeUndefined();
    },
  );
});

describe('the catalogue', () => {
  it('gives each object its own id', () => {
    expect(new Set(NON_STELLAR_OBJECTS.map(({ id }) => id)).size).toBe(NON_STELLAR_OBJECTS.length);
  });

  it('has 88 constellations with line figures', () => {
    expect(
      CONSTELLATIONS.filter(({ segmentStarIndexes }) => segmentStarIndexes.length >= 2),
    ).toHaveLength(88);
  });

  it('draws Canis Minor from Procyon to Gomeisa', () => {
    const { segmentStarIndexes } = getConstellation('CMi');
    expect(segmentStarIndexes.map((index) => getStar(index).name.en)).toEqual([
      'Procyon',
      'Gomeisa',
    ]);
  });

  it('has the 110 Messier objects', () => {
    expect(DEEP_SKY_OBJECTS.filter(({ code }) => /^M\d+$/.test(code))).toHaveLength(110);
  });

  it('gives every deep-sky object a size and a plausible magnitude', () => {
    expect(
      DEEP_SKY_OBJECTS.filter(
        ({ minorAxisArcmin, magnitude }) => !(minorAxisArcmin > 0 && magnitude < 13),
      ),
    ).toEqual([]);
  });

  it('places galaxies, and nothing else, beyond the Milky Way', () => {
    const extragalacticObjects = DEEP_SKY_OBJECTS.filter(({ distanceLy }) => distanceLy > 100_000);
    expect(extragalacticObjects).toEqual(
      DEEP_SKY_OBJECTS.filter(({ type }) => type.endsWith('Galaxy')),
    );
  });
});

describe('describeObjectType', () => {
  it.each([
    ['hip-27989', 'Red supergiant'],
    ['hip-21421', 'Orange giant'],
    ['hip-32349', 'White star'],
    ['hip-37279', 'Yellow-white star'],
    ['dso-M31', 'Spiral galaxy'],
    ['saturn', 'Planet'],
  ])('calls %s a "%s"', (id, expectedType) => {
    expect(describeObjectType(getSkyObject(id), 'en')).toBe(expectedType);
  });
});

describe('describeObjectCaption', () => {
  it.each([
    ['en', 'Red supergiant in Orion'],
    ['tr', 'Avcı takımyıldızında kırmızı üstdev'],
  ])('names the constellation of a star in %s', (language, expectedCaption) => {
    expect(describeObjectCaption(getSkyObject('hip-27989'), language)).toBe(expectedCaption);
  });

  it('names the constellation that the caller gives for a planet', () => {
    expect(describeObjectCaption(getSkyObject('mars'), 'en', 'Leo')).toBe('Planet in Leo');
  });
});
