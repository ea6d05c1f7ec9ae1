import { getStar, getStarByHip, getStarTable, NAMED_STARS } from './stars';

const listStars = () => Array.from({ length: getStarTable().count }, (_, index) => getStar(index));

describe('the star table', () => {
  it('holds the 8,874 stars to magnitude 6.5', () => {
    const { count, magnitude } = getStarTable();
    expect([count, Math.max(...magnitude)]).toEqual([8874, 6.5]);
  });

  it('is sorted brightest first', () => {
    const { magnitude } = getStarTable();
    expect(magnitude).toEqual(magnitude.slice().sort());
  });

  it('gives every star a well-formed name', () => {
    const names = listStars().map((star) => star.name.en);
    expect(
      names.filter((name) => !/^[\p{L}\d][\p{L}\p{N} ’.-]+$/u.test(name) || /undefined/.test(name)),
    ).toEqual([]);
  });

  it('gives no proper name to two stars', () => {
    expect(new Set(NAMED_STARS.map(({ name }) => name.en)).size).toBe(NAMED_STARS.length);
  });
});

describe('getStarByHip', () => {
  it('joins the measurements of Sirius from all sources', () => {
    expect(getStarByHip(32349)).toMatchObject({
      name: { en: 'Sirius' },
      designation: 'α CMa',
      rightAscensionDeg: 101.2872,
      properMotionDecMasPerYear: -1223,
      spectralType: 'A1V+DA',
      distanceLy: expect.closeTo(8.6, 2),
      distanceProvenance: 'measured',
    });
  });

  it.each([
    [27913, 'Chi¹ Orionis'],
    [45333, '16 Ursae Majoris'],
    [35957, 'HIP 35957'],
  ])('names HIP %i by its best designation, %s', (hip, expectedName) => {
    expect(getStarByHip(hip).name.en).toBe(expectedName);
  });

  it('keeps the designation of a star that lies across a constellation border', () => {
    expect(getStarByHip(44248)).toMatchObject({ designation: '10 UMa', constellationCode: 'Lyn' });
  });

  it('marks a distance with over 20% parallax error as estimated', () => {
    expect(getStarByHip(26311).distanceProvenance).toBe('estimated');
  });

  it('marks the distance of Betelgeuse as debated', () => {
    expect(getStarByHip(27989).distanceProvenance).toBe('debated');
  });

  it('gives no distance where the parallax is within its error', () => {
    expect(listStars().filter((star) => star.parallaxMas <= star.parallaxErrorMas)).toEqual([]);
  });
});
