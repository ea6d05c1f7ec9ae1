import { act, fireEvent, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { renderWithProviders } from '../../test/renderWithProviders';

import { ConfirmationHost, requestConfirmation } from './ConfirmationHost';

function openDialog() {
  let answer;
  act(() => {
    answer = requestConfirmation({ title: 'Delete it?', message: '', confirmLabel: 'Delete' });
  });
  return answer;
}

beforeEach(() => {
  renderWithProviders(
    <ConfirmationHost>
      <Text>Screen</Text>
    </ConfirmationHost>,
  );
});

test.each([
  ['Delete', true],
  ['Cancel', false],
])('pressing %s answers %s', async (name, expected) => {
  const answer = openDialog();
  fireEvent.press(screen.getByRole('button', { name }));
  expect(await answer).toBe(expected);
});

test('a second question cancels the first', async () => {
  const firstAnswer = openDialog();
  void openDialog();
  expect(await firstAnswer).toBe(false);
});

test('hides the screen from screen readers while it asks', () => {
  void openDialog();
  expect(screen.queryByText('Screen')).toBeNull();
});
