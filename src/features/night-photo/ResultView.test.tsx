import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { renderWithProviders } from '../../../test/renderWithProviders';
import { ToastHost } from '../../components/ToastHost';

import { ResultView } from './ResultView';

const Stack = createNativeStackNavigator();
const PHOTO = { width: 360, height: 480, stackedUri: 'a.jpg', stackedCount: 40, droppedCount: 0 };

describe('when the disk is full', () => {
  beforeEach(async () => {
    jest.useFakeTimers();
    renderWithProviders(
      <>
        <Stack.Navigator>
          <Stack.Screen name="NightPhoto">{() => <ResultView photo={PHOTO} />}</Stack.Screen>
        </Stack.Navigator>
        <ToastHost />
      </>,
      { services: { photoLibrary: { saveImage: () => Promise.reject(new Error('ENOSPC')) } } },
    );
    await act(async () => fireEvent.press(screen.getByTestId('night-photo-save')));
  });

  test('a failed save is reported', () => {
    expect(screen.getByTestId('toast')).toHaveTextContent(/out of space/);
  });

  test('the save can be tried again', () => {
    expect(screen.getByTestId('night-photo-save')).toBeEnabled();
  });
});
