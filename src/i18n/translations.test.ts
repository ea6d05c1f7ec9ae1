import { isEqual } from 'es-toolkit';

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

test('both languages use the same placeholders', () => {
  const listPlaceholders = (text) => [...new Set(text.match(/{{\w+/g))].sort();
  const mismatches = [...english].filter(
    ([key, text]) => !isEqual(listPlaceholders(text), listPlaceholders(turkish.get(key))),
  );
  expect(mismatches).toEqual([]);
});
