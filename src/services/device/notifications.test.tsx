import { getPermissionsAsync } from 'expo-notifications';

import { createDeviceNotifications } from './notifications';

jest.mock('expo-notifications', () => ({
  PermissionStatus: { DENIED: 'denied' },
  getPermissionsAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

test.each([
  [{ granted: true, status: 'granted', canAskAgain: true }, 'granted'],
  [{ granted: true, status: 'denied', canAskAgain: true }, 'denied'],
  [{ granted: false, status: 'denied', canAskAgain: true }, 'undetermined'],
  [{ granted: false, status: 'denied', canAskAgain: false }, 'denied'],
])('reads the response %j as %s', async (response, expectedPermission) => {
  getPermissionsAsync.mockResolvedValue(response);
  expect(await createDeviceNotifications().getPermission()).toBe(expectedPermission);
});
