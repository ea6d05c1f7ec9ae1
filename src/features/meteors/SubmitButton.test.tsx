import { screen } from '@testing-library/react-native';

import { renderWithProviders } from '../../../test/renderWithProviders';

import { SubmitButton } from './SubmitButton';

function renderButton(watchedSeconds: number) {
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

test('says how long remains', () => {
  renderButton(624);
  expect(screen.getByTestId('meteor-submit-note')).toHaveTextContent(/4:37 to go/);
});

test('is disabled at 15:00', () => {
  expect(renderButton(900)).toBeDisabled();
});

test('is enabled at 15:01', () => {
  expect(renderButton(901)).toBeEnabled();
});
