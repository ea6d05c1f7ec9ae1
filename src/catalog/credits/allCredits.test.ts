import { readdirSync } from 'node:fs';

import { ALL_CREDITS } from './allCredits';

test('the credits screen lists the credits of every file in this directory', () => {
  const declaredCredits = readdirSync(__dirname)
    .filter((fileName) => !fileName.startsWith('allCredits') && !fileName.includes('.test.'))
    .flatMap((fileName) => Object.values(jest.requireActual(`./${fileName}`)))
    .filter(Array.isArray)
    .flat();
  expect(declaredCredits.filter((credit) => !ALL_CREDITS.includes(credit))).toEqual([]);
});
