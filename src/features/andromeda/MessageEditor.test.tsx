import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { openMemoryStorage } from '../../../test/memoryDatabase';
import { renderWithProviders } from '../../../test/renderWithProviders';
import { listAndromedaMessages, saveAndromedaMessage } from '../../storage/andromedaRepository';

import { MessageEditor } from './MessageEditor';

jest.mock('../pictures', () => ({ ObjectPhoto: () => null }));

const Stack = createNativeStackNavigator();
const MESSAGE = { id: 'message', text: 'We were here.', sentAtMs: 1000 };

async function editMessage(storage, text) {
  function ListScreen({ navigation }) {
    return <Text onPress={() => navigation.navigate('Editor')}>Open</Text>;
  }
  renderWithProviders(
    <Stack.Navigator>
      <Stack.Screen name="List" component={ListScreen} />
      <Stack.Screen name="Editor">{() => <MessageEditor message={MESSAGE} />}</Stack.Screen>
    </Stack.Navigator>,
    { storage },
  );
  await act(async () => fireEvent.press(screen.getByText('Open')));
  fireEvent.changeText(screen.getByTestId('andromeda-text'), text);
  await act(async () => fireEvent.press(screen.getByTestId('andromeda-save')));
}

test('rewording a message keeps the time at which it was sent', async () => {
  const storage = await openMemoryStorage();
  await saveAndromedaMessage(storage, MESSAGE);
  await editMessage(storage, ' Write back. ');
  await screen.findByText('Open');
  expect(await listAndromedaMessages(storage)).toEqual([{ ...MESSAGE, text: 'Write back.' }]);
});

test.each([
  ['140 emoji', '👨‍👩‍👧'.repeat(140), 1],
  ['141 letters', 'ğ'.repeat(141), 0],
  ['only spaces', '  ', 0],
])('a message of %s is stored only within the limits', async (_, text, writeCount) => {
  const write = jest.fn();
  await editMessage({ write }, text);
  expect(write).toHaveBeenCalledTimes(writeCount);
});

test('a failed write is reported and keeps what was typed', async () => {
  await editMessage({ write: () => Promise.reject(new Error('Disk full')) }, 'Write back.');
  expect(await screen.findByText(/could not be saved/)).toBeOnTheScreen();
  expect(screen.getByTestId('andromeda-text')).toHaveDisplayValue('Write back.');
});
