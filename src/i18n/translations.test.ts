import { en } from './en';
import { tr } from './tr';

function flattenStrings(tree: object, prefix = ''): [string, string][] {
  return Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenStrings(value, `${prefix}${key}.`),
  );
}

const english = new Map(flattenStrings(en));
const turkish = new Map(flattenStrings(tr));

test('English and Turkish have the same keys', () => {
  expect([...turkish.keys()].sort()).toEqual([...english.keys()].sort());
});

test('no translation is empty', () => {
  expect([...english, ...turkish].filter(([, text]) => text.trim() === '')).toEqual([]);
});
