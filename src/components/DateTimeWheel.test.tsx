import { fireEvent, screen } from '@testing-library/react-native';

import { renderWithProviders } from '../../test/renderWithProviders';

import { DateTimeWheel } from './DateTimeWheel';

/** Returns the value after a screen reader has stepped one column up. */
function incrementColumn(name, date) {
  const onChange = jest.fn();
  const value = { ...date, hour: 22, minute: 0 };
  renderWithProviders(
    <DateTimeWheel value={value} onChange={onChange} minimumYear={1900} maximumYear={2100} />,
  );
  fireEvent(screen.getByRole('slider', { name }), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });
  return onChange.mock.lastCall[0];
}

test.each([
  [1900, 28],
  [2000, 29],
])('31 January %d steps to February the %dth', (year, day) => {
  expect(incrementColumn('Month', { year, month: 1, day: 31 })).toMatchObject({ month: 2, day });
});

test('stops at the last year', () => {
  expect(incrementColumn('Year', { year: 2100, month: 1, day: 1 }).year).toBe(2100);
});
