import * as views from '@expo/ui/swift-ui';
import * as modifiers from '@expo/ui/swift-ui/modifiers';
import { jsx, jsxs } from 'react/jsx-runtime';

import { renderAndroidWidget } from './androidWidget';
import { iosWidgets } from './iosWidgets';

jest.mock('expo-widgets', () => ({ createWidget: (_name, layout) => layout }));

const CONTENT = {
  overline: 'TONIGHT · İSTANBUL',
  title: 'Jupiter',
  summary: 'East now',
  skyState: 'Clear',
  moon: {
    phase: 'firstQuarter',
    illuminatedFraction: 0.48,
    isSouthernView: false,
    name: 'First quarter',
    percent: '48%',
  },
  meteors: { chance: 0.15, percent: '~15%', text: '~15% for a meteor' },
};

/** Runs a stored layout as the extension does: with the views and modifiers as its only globals. */
function renderIosLayout(layoutSource, props, widgetFamily) {
  const globals = {
    ...views,
    ...modifiers,
    _jsx: jsx,
    _jsxs: jsxs,
    _jsxDEV: jsx,
    _jsxFileName: '',
  };
  const layout = new Function(...Object.keys(globals), `return ${layoutSource}`)(
    ...Object.values(globals),
  );
  return JSON.stringify(layout(props, { widgetFamily }));
}

const [tonightLayout, meteorsLayout] = iosWidgets;

test.each([
  ['systemSmall', 'Jupiter'],
  ['systemMedium', '~15% for a meteor'],
  ['accessoryCircular', '48%'],
  ['accessoryRectangular', 'East now'],
  ['accessoryInline', 'Jupiter · East now'],
])('the iOS %s widget shows "%s"', (family, expectedText) => {
  expect(renderIosLayout(tonightLayout, CONTENT, family)).toContain(expectedText);
});

test('the iOS gauge shows the chance of a meteor', () => {
  expect(renderIosLayout(meteorsLayout, CONTENT, 'accessoryCircular')).toContain('"value":0.15');
});

test('the iOS widget tolerates the empty props of a first install', () => {
  expect(renderIosLayout(tonightLayout, {}, 'systemMedium')).toContain('Starthread');
});

test.each([150, 320])(
  'the Android widget %d dp wide shows the sight, the Moon and the chance',
  (widthDp) => {
    const tree = JSON.stringify(renderAndroidWidget(CONTENT, widthDp).props.children);
    expect(tree).toMatch(/Jupiter.*~15% for a meteor.*First quarter/);
  },
);
