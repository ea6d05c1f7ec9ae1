import { findShower, getMemberName, listActiveShowers, listInactiveShowers } from './showers';

const PERSEID_PEAK_MS = Date.parse('2027-08-13T00:00Z');

test('lists the strongest active shower first', () => {
  expect(listActiveShowers(PERSEID_PEAK_MS)[0].code).toBe('PER');
});

test('lists the other showers by their next peak', () => {
  const codes = listInactiveShowers(Date.parse('2027-03-01T00:00Z')).map(
    ({ shower }) => shower.code,
  );
  expect(codes.slice(0, 2)).toEqual(['LYR', 'ETA']);
});

test.each([
  ['PER', 'en', 'Perseid'],
  ['PER', 'tr', 'Perseid'],
  ['SPE', 'tr', 'Eylül Epsilon Perseidi'],
])('names one meteor of %s in %s "%s"', (code, language, expected) => {
  expect(getMemberName(findShower(code), language)).toBe(expected);
});
