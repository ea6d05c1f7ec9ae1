import { act, renderHook } from '@testing-library/react-native';

import { updateSettings } from '../../state/settingsStore';

import { useMapSelection } from './useMapSelection';

let selection;

const toggleLayer = (layer) => act(() => selection.current.toggleLayer(layer));
const switchLive = (liveOn) => act(() => updateSettings({ liveOn }));

beforeEach(() => {
  updateSettings({ liveOn: false });
  selection = renderHook(useMapSelection).result;
});

test('blocks a live layer while live is off', () => {
  toggleLayer('planes');
  expect(selection.current).toMatchObject({
    layers: ['darkSites', 'events'],
    blockedLayer: 'planes',
  });
});

test('shows the blocked layer once live is on', () => {
  toggleLayer('planes');
  switchLive(true);
  expect(selection.current).toMatchObject({
    layers: expect.arrayContaining(['planes']),
    blockedLayer: null,
    focusRequest: { layer: 'planes' },
  });
});

test('does not move the map later to a layer whose live-off card was dismissed', () => {
  toggleLayer('planes');
  act(() => selection.current.closePanel());
  switchLive(true);
  expect(selection.current.focusRequest).toBeNull();
});

test('hides the live layers when live is switched off', () => {
  switchLive(true);
  toggleLayer('sun');
  switchLive(false);
  expect(selection.current.layers).toEqual(['darkSites', 'events']);
});
