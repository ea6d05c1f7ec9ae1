import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { openMemoryStorage } from '../../../test/memoryDatabase';
import { renderWithProviders } from '../../../test/renderWithProviders';
import { addSighting, listSightings } from '../../storage/sightingRepository';

import { SightingEditor } from './SightingEditor';

// Pictures need a GL context, which the end-to-end tests provide.
jest.mock('../pictures', () => ({ ObjectPicture: () => null }));
jest.mock('../../state/siteStore', () => ({ useSite: () => ({}) }));

const Stack = createNativeStackNavigator();
/** In the second of the two hours that read 02:30 in Berlin. */
const TIME_MS = Date.parse('2026-10-25T02:30:45+01:00');

let storage;

beforeEach(async () => {
  storage = await openMemoryStorage();
  await addSighting(storage, {
    id: 'sighting',
    objectId: 'saturn',
    timeMs: TIME_MS,
    photonsPerSecond: null,
    townName: 'Berlin',
    timeZone: 'Europe/Berlin',
  });
  const [sighting] = await listSightings(storage, 2026, 1);
  function ListScreen({ navigation }) {
    return <Text onPress={() => navigation.navigate('Editor')}>Open</Text>;
  }
  renderWithProviders(
    <Stack.Navigator>
      <Stack.Screen name="List" component={ListScreen} />
      <Stack.Screen name="Editor">{() => <SightingEditor sighting={sighting} />}</Stack.Screen>
    </Stack.Navigator>,
    { storage },
  );
  await act(async () => fireEvent.press(screen.getByText('Open')));
});

const incrementWheel = (field) =>
  fireEvent(screen.getByTestId(`wheel-${field}`), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });

async function saveSighting() {
  await act(async () => fireEvent.press(screen.getByTestId('sighting-save')));
  await screen.findByText('Open');
  const [sighting] = await listSightings(storage, 2026, 1);
  return sighting;
}

test('renaming the place keeps the exact instant', async () => {
  fireEvent.changeText(screen.getByTestId('sighting-place'), ' The roof ');
  expect(await saveSighting()).toMatchObject({ townName: 'The roof', timeMs: TIME_MS });
});

test('a corrected time is read in the zone of the sighting', async () => {
  incrementWheel('hour');
  expect(await saveSighting()).toMatchObject({ timeMs: Date.parse('2026-10-25T03:30+01:00') });
});

test('a time in the future is explained and cannot be saved', () => {
  incrementWheel('year');
  expect(screen.getByText(/has not come yet/)).toBeOnTheScreen();
  expect(screen.getByTestId('sighting-save')).toBeDisabled();
});

test('a blank place cannot be saved', () => {
  fireEvent.changeText(screen.getByTestId('sighting-place'), ' ');
  expect(screen.getByTestId('sighting-save')).toBeDisabled();
});
