import atlas from '../../../assets/sky/spriteAtlas.json';
import { ASTERISMS, CONSTELLATIONS } from '../../catalog/constellations';
import { NON_STELLAR_OBJECTS } from '../../catalog/objects';
import { getStar, getStarTable } from '../../catalog/stars';
import { LANGUAGES, toUpperCase } from '../../text/language';

import { createTextRun } from './textRun';

const STYLE = { font: 'interMedium', size: 11, tracking: 0 };

const findMissingCharacters = (font, texts) =>
  [...new Set(texts.join(''))].filter((character) => !(character in atlas.fonts[font]));

test.each(LANGUAGES)('the atlas has every character of the %s object labels', (language) => {
  const stars = Array.from(getStarTable().hip, (_, starIndex) => getStar(starIndex));
  const texts = [
    ...NON_STELLAR_OBJECTS.map(({ name }) => name[language]),
    ...stars.map((star) => (star.hasProperName ? star.name[language] : star.designation)),
  ];
  expect(findMissingCharacters('interMedium', texts)).toEqual([]);
});

test.each(LANGUAGES)('the atlas has every capital of the %s figure names', (language) => {
  const texts = [...CONSTELLATIONS, ...ASTERISMS].map(({ name }) =>
    toUpperCase(name[language], language),
  );
  expect(findMissingCharacters('cinzel', texts)).toEqual([]);
});

test('drops an accent that the atlas lacks', () => {
  expect(createTextRun('São', STYLE)).toEqual(createTextRun('Sao', STYLE));
});

test('leaves a gap for a character that the atlas lacks', () => {
  expect(createTextRun('A天B', STYLE)).toEqual(createTextRun('A B', STYLE));
});
