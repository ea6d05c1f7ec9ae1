import { IZMIR } from '../../../test/observers';

import { computeNightSky } from './nightSky';
import { createStoryFigure } from './storyFigure';

const timeMs = Date.parse('1990-08-29T18:40Z');
const sky = computeNightSky(timeMs, IZMIR);

test('the figure gives the altitude of each object in the story', () => {
  const figure = createStoryFigure(sky, { timeMs, isTimeKnown: true });
  expect([figure, ...figure.inputs].map(({ caption }) => caption.en)).toEqual([
    'the altitude of Vega',
    'the altitude of the Sun',
    'the altitude of the Moon',
    'the altitude of Saturn',
  ]);
});

test('a night with an unknown time claims no exact position', () => {
  const { method } = createStoryFigure(sky, { timeMs, isTimeKnown: false });
  expect(method.certainty.en).toBe('True for 22:00');
});
