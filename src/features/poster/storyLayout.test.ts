import { layOutFact, selectTitleSize } from './storyLayout';

test('a longer title is set smaller', () => {
  expect(selectTitleSize('The night that Deniz was born')).toBeLessThan(selectTitleSize('Antares'));
});

test('a long word is set smaller than short words of the same total length', () => {
  expect(selectTitleSize('Muvaffakiyetlerimiz')).toBeLessThan(
    selectTitleSize('The night we met up'),
  );
});

test('an emoji sequence counts as one character', () => {
  expect(selectTitleSize('Us 👨‍👩‍👧‍👦')).toBe(selectTitleSize('Us 2'));
});

test('a fact just over one line long gets a narrower column than one that fits a line', () => {
  const twoLineFact = layOutFact('Antares means “rival of Mars”, for its red colour.');
  expect(twoLineFact.width).toBeLessThan(layOutFact('This light left the star in 1984.').width);
});
