import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { createFakeNotifications } from '../../dev/fakes/notifications';
import { renderWithProviders } from '../../test/renderWithProviders';

import { useIncomingUrls } from './useIncomingUrls';

const Stack = createNativeStackNavigator();
const links = { getInitialUrl: async () => null, subscribe: () => () => undefined };

function Navigator() {
  useIncomingUrls();
  return (
    <Stack.Navigator>
      <Stack.Screen name="Tabs">{() => null}</Stack.Screen>
      <Stack.Screen name="Moment">
        {({ route }) => <Text>{route.params.momentId}</Text>}
      </Stack.Screen>
    </Stack.Navigator>
  );
}

test('a reminder that launches the app opens its moment', async () => {
  const notifications = {
    ...createFakeNotifications(),
    takeLaunchUrl: () => 'starthread://moment/launch',
  };
  renderWithProviders(<Navigator />, { services: { links, notifications } });
  expect(await screen.findByText('launch')).toBeOnTheScreen();
});

test('a reminder tapped while the app runs opens its moment', async () => {
  const notifications = createFakeNotifications();
  renderWithProviders(<Navigator />, { services: { links, notifications } });
  await act(async () => notifications.tap({ url: 'starthread://moment/tapped' }));
  expect(await screen.findByText('tapped')).toBeOnTheScreen();
});
