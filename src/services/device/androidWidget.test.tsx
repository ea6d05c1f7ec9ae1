import { NIGHT_WIDGET_CONTENT, WIDGET_CONTENT } from '../../../test/widgetContent';

import { renderAndroidWidget, renderNightWidget } from './androidWidget';

/** The props of every element under `node`. */
function listProps(node) {
  if (Array.isArray(node)) return node.flatMap(listProps);
  return node ? [node.props, ...listProps(node.props.children)] : [];
}

function renderProps(widgetName, width, height) {
  return listProps(renderAndroidWidget(WIDGET_CONTENT, { widgetName, width, height }));
}

const listTexts = (props) => props.flatMap(({ text }) => text ?? []);

test('a narrow Tonight widget shows only the best sight', () => {
  expect(listTexts(renderProps('Tonight', 160, 180))).toEqual(['TONIGHT', 'Jupiter', 'East now']);
});

test('a wide Tonight widget adds the Moon, the sky state and the chance of a meteor', () => {
  expect(listTexts(renderProps('Tonight', 340, 180)).slice(3)).toEqual([
    'First quarter · 48%',
    'Clear',
    '~15% for a meteor',
  ]);
});

test('a low Tonight widget keeps only the details that fit', () => {
  expect(listTexts(renderProps('Tonight', 340, 130)).slice(3)).toEqual(['~15% for a meteor']);
});

test('a wide Tonight widget draws the chart', () => {
  const { svg } = renderProps('Tonight', 340, 180).find((props) => props.svg);
  expect(svg).toContain(`d="${WIDGET_CONTENT.chart.starPath}"`);
});

test('the Moon widget turns the Moon and its shadow separately', () => {
  const images = renderProps('Moon', 160, 180).filter(({ image }) => image);
  expect(images.map(({ style }) => style.rotation)).toEqual([30, 120]);
});

test.each(['Tonight', 'Moon'])('the %s widget of size 0 has no empty picture', (widgetName) => {
  const widths = renderProps(widgetName, 0, 0).flatMap(({ imageWidth }) => imageWidth ?? []);
  expect(Math.min(...widths)).toBeGreaterThan(0);
});

describe('the saved-night widget', () => {
  const props = listProps(renderNightWidget(NIGHT_WIDGET_CONTENT, { width: 160, height: 180 }));

  test('shows the chart, the title and the date', () => {
    expect(props.flatMap(({ svg, text }) => svg ?? text ?? [])).toEqual([
      expect.stringContaining(NIGHT_WIDGET_CONTENT.chart.starPath),
      'Deniz was born',
      '29 Aug 1990',
    ]);
  });

  test('opens its night', () => {
    expect(props[0].clickActionData).toEqual({ uri: NIGHT_WIDGET_CONTENT.url });
  });
});
