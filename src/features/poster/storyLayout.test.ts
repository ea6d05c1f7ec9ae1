import { selectTitleSize } from './storyLayout';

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
