import fc from 'fast-check';

import townData from '../../assets/catalog/towns.json';
import { getTownAtIndex } from '../../src/catalog/towns';
import { LANGUAGES } from '../../src/text/language';

import { formatTownLabel, resolveTown, townQuerySchema } from './townForm';

const OPTIONS = { seed: 1, numRuns: 500 };

const resolveQuery = (query, language = 'en') =>
  resolveTown(townQuerySchema.parse(query), undefined, language);

test('submitting the form unedited keeps its town', () => {
  const towns = fc.nat(townData.id.length - 1).map(getTownAtIndex);
  const property = fc.property(towns, fc.constantFrom(...LANGUAGES), (town, language) => {
    const query = { town: formatTownLabel(town, language), townId: String(town.id) };
    expect(resolveQuery(query, language).town).toEqual(town);
  });
  fc.assert(property, OPTIONS);
});

test('a typed name replaces the town that the form showed', () => {
  const townId = String(resolveQuery({ town: 'Berlin' }).town.id);
  expect(resolveQuery({ town: 'Lisbon', townId }).town.name).toBe('Lisbon');
});

test.each([
  ['Berlin', 'Berlin, Germany'],
  ['Portland, Maine', 'Portland, Maine, United States'],
])('labels "%s" as "%s"', (typedName, expectedLabel) => {
  expect(formatTownLabel(resolveQuery({ town: typedName }).town, 'en')).toBe(expectedLabel);
});

test('offers a town whose name is an alias of a larger one', () => {
  expect(resolveQuery({ town: 'Darende' }).alternatives).toMatchObject([{ name: 'Darende' }]);
});

test('any query resolves to a name of at most 100 code units', () => {
  const text = fc.string({ unit: 'binary', maxLength: 150, size: 'max' });
  const values = fc.oneof(text, fc.string(), fc.array(text), fc.double().map(String));
  const queries = fc.record({ town: values, townId: values }, { requiredKeys: [] });
  const property = fc.property(queries, (query) => {
    expect(resolveQuery(query).typedName.length).toBeLessThanOrEqual(100);
  });
  fc.assert(property, OPTIONS);
});
