import fc from 'fast-check';

import { searchTowns } from './townSearch';

describe('searchTowns', () => {
  it.each([
    ['istanbul', 'İstanbul', 'TR'],
    ['ISTANBUL', 'İstanbul', 'TR'],
    ['iz', 'İzmir', 'TR'],
    ['sanliurfa', 'Şanlıurfa', 'TR'],
    ['tromso', 'Tromsø', 'NO'],
    ['sao paulo', 'São Paulo', 'BR'],
    ['saint louis', 'St. Louis', 'US'],
    ['paris', 'Paris', 'FR'],
  ])('ranks the town of "%s" first', (query, name, countryCode) => {
    expect(searchTowns(query)[0]).toMatchObject({ name, countryCode });
  });

  it.each([
    ['Londra', 'London'],
    ['München', 'Munich'],
    ['Kocaeli', 'İzmit'],
    ['Kadıköy', 'İstanbul'],
  ])('knows %s as another name of %s', (query, expectedName) => {
    expect(searchTowns(query)[0].name).toBe(expectedName);
  });

  it.each([
    ['Paris, Texas', 'US'],
    ['London Kanada', 'CA'],
    ['cambridge uk', 'GB'],
  ])('reads the area in "%s"', (query, expectedCountryCode) => {
    expect(searchTowns(query)[0].countryCode).toBe(expectedCountryCode);
  });

  it('completes a name with the towns of the home time zone first', () => {
    expect(
      searchTowns('iz', 'Europe/Istanbul')
        .slice(0, 3)
        .map(({ name }) => name),
    ).toEqual(['İzmir', 'İzmit', 'İznik']);
  });

  it('ranks a complete name by population, whatever the home time zone', () => {
    expect(searchTowns('paris', 'America/Chicago')[0].countryCode).toBe('FR');
  });

  it('accepts one typo', () => {
    expect(searchTowns('istnabul')[0].name).toBe('İstanbul');
  });

  it('returns distinct towns for any text', () => {
    const queries = fc.oneof(fc.string(), fc.string({ unit: 'binary', maxLength: 300 }));
    fc.assert(
      fc.property(queries, (query) => {
        const ids = searchTowns(query, 'Europe/Istanbul').map(({ id }) => id);
        expect(new Set(ids).size).toBe(ids.length);
      }),
      { seed: 1, numRuns: 300 },
    );
  });

  it('returns at most 50 results', () => {
    expect(searchTowns('s')).toHaveLength(50);
  });

  it.each([
    ['empty', ''],
    ['10,000-character', 'ankara '.repeat(1500)],
    ['emoji', '🏙️'],
  ])('returns nothing for a(n) %s query', (_, query) => {
    expect(searchTowns(query)).toEqual([]);
  });
});
