import { screen } from '@testing-library/react-native';

import { renderWithProviders } from '../../../test/renderWithProviders';

import { SubmitButton } from './SubmitButton';

function renderAt(watchedSeconds: number) {
  renderWithProviders(
    <SubmitButton
      watchedMs={watchedSeconds * 1000}
      limitingMagnitude={5.5}
      isCounting
      onPress={jest.fn()}
    />,
  );
  return screen.getByTestId('meteor-submit');
}

test('is disabled at 15:00, and says how long remains', () => {
  expect(renderAt(900)).toBeDisabled();
  expect(screen.getByTestId('meteor-submit-note')).toHaveTextContent(/0:01 to go/);
});

test('is enabled at 15:01', () => {
  expect(renderAt(901)).toBeEnabled();
});
