import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { renderWithProviders } from '../../../test/renderWithProviders';
import { createSiteFromTown } from '../../astronomy/townSite';
import { findNearestTown } from '../../catalog/towns';
import { useSiteStore } from '../../state/siteStore';

import { NightEditor } from './NightEditor';

// The chart needs a GL context, which the end-to-end tests provide.
jest.mock('../pictures', () => ({ SkyChart: () => null }));

const Stack = createNativeStackNavigator();

function renderEditor(write) {
  useSiteStore.setState({ site: createSiteFromTown(findNearestTown(41.01, 28.95)) });
  renderWithProviders(
    <Stack.Navigator>
      <Stack.Screen name="NightEditor">{() => <NightEditor />}</Stack.Screen>
      <Stack.Screen name="SavedNight">{() => <Text>The saved night</Text>}</Stack.Screen>
    </Stack.Navigator>,
    { storage: { write }, services: { system: { createUuid: () => 'night' } } },
  );
}

async function saveWithTitle(title) {
  fireEvent.changeText(screen.getByTestId('night-title'), title);
  await act(async () => fireEvent.press(screen.getByTestId('night-save')));
}

test('a failed write is reported and keeps what was typed', async () => {
  renderEditor(() => Promise.reject(new Error('Disk full')));
  await saveWithTitle('Our wedding');
  expect(await screen.findByText(/could not be saved/)).toBeOnTheScreen();
  expect(screen.getByTestId('night-title')).toHaveDisplayValue('Our wedding');
});

test('a blank title is explained and nothing is written', async () => {
  const write = jest.fn();
  renderEditor(write);
  await saveWithTitle('  ');
  expect(await screen.findByText('Give it a title.')).toBeOnTheScreen();
  expect(write).not.toHaveBeenCalled();
});

test('saving opens the night', async () => {
  renderEditor(() => Promise.resolve());
  await saveWithTitle('Our wedding');
  expect(await screen.findByText('The saved night')).toBeOnTheScreen();
});
