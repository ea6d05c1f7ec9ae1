import * as views from '@expo/ui/swift-ui';
import * as modifiers from '@expo/ui/swift-ui/modifiers';
import { jsx, jsxs } from 'react/jsx-runtime';

import { NIGHT_WIDGET_CONTENT, WIDGET_CONTENT } from '../../../test/widgetContent';

import { MeteorsLayout, NightLayout, SkyLayout } from './iosWidgetLayouts';

const PROPS = { ...WIDGET_CONTENT, pictureDirectoryUri: 'file:///group/' };
const MARGINS = { top: 16, bottom: 16, leading: 16, trailing: 16 };

/** Runs a stored layout as the extension does: with the views and modifiers as its only globals. */
function renderLayout(layoutSource, props, environment) {
  const runtime = { _jsx: jsx, _jsxs: jsxs, _jsxDEV: jsx, _jsxFileName: '' };
  const globals = { ...views, ...modifiers, ...runtime };
  const layout = new Function(...Object.keys(globals), `return ${layoutSource}`)(
    ...Object.values(globals),
  );
  return JSON.stringify(layout(props, { widgetContentMargins: MARGINS, ...environment }));
}

const FAMILY_CONTENTS = [
  ['systemSmall', 'file:///group/jupiter.png'],
  ['systemMedium', '~15% for a meteor'],
  ['accessoryCircular', '48%'],
  ['accessoryRectangular', 'East now'],
  ['accessoryInline', 'Jupiter · East now'],
];

test.each(FAMILY_CONTENTS)('the %s Tonight widget shows "%s"', (widgetFamily, expectedText) => {
  expect(renderLayout(SkyLayout, PROPS, { widgetFamily })).toContain(expectedText);
});

test.each(FAMILY_CONTENTS)('the %s Tonight widget renders with empty props', (widgetFamily) => {
  expect(renderLayout(SkyLayout, {}, { widgetFamily })).toMatch(/Starthread|logo\.png/);
});

test('the Moon widget draws the shadow over the Moon', () => {
  const props = { ...PROPS, showsMoonOnly: true };
  expect(renderLayout(SkyLayout, props, { widgetFamily: 'systemSmall' })).toMatch(
    /moon\.png.*"angle":30.*shadow10\.png.*"angle":120/,
  );
});

test('a Home Screen widget draws its own background on iOS 16', () => {
  const environment = { widgetFamily: 'systemSmall', widgetContentMargins: undefined };
  expect(renderLayout(SkyLayout, PROPS, environment)).toContain('"$type":"background"');
});

test('the gauge shows the chance of a meteor', () => {
  expect(renderLayout(MeteorsLayout, PROPS, {})).toContain('"value":0.15');
});

describe('the saved-night widget', () => {
  const props = { ...NIGHT_WIDGET_CONTENT, chartUri: 'file:///group/savedNight.jpeg' };

  test('shows the chart, the title and the date', () => {
    expect(renderLayout(NightLayout, props, {})).toMatch(
      /savedNight\.jpeg.*Deniz was born.*29 Aug 1990/,
    );
  });

  test('opens its night', () => {
    expect(renderLayout(NightLayout, props, {})).toContain(`"url":"${props.url}"`);
  });

  test('renders with empty props', () => {
    expect(renderLayout(NightLayout, {}, {})).toContain('Starthread');
  });
});
