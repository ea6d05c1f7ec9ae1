import { fireEvent, render, screen } from '@testing-library/react-native';
import { Keyboard, ScrollView, TextInput } from 'react-native';

import { FormScrollView } from './FormScrollView';

afterEach(() => jest.clearAllMocks());

/** The viewport is 300 points high and the field 50. */
function openKeyboard({ fieldTop, scrollTop }) {
  const addListener = jest.spyOn(Keyboard, 'addListener');
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({
    measureLayout: (_ancestor, onSuccess) => onSuccess(0, fieldTop, 200, 50),
  });
  render(<FormScrollView />);
  const scrollView = screen.UNSAFE_getByType(ScrollView);
  fireEvent(scrollView, 'layout', { nativeEvent: { layout: { height: 300 } } });
  fireEvent.scroll(scrollView, { nativeEvent: { contentOffset: { y: scrollTop } } });
  addListener.mock.calls.forEach(([, listener]) => listener());
  return scrollView.instance.scrollTo;
}

test('scrolls a covered field above the keyboard', () => {
  expect(openKeyboard({ fieldTop: 500, scrollTop: 0 })).toHaveBeenCalledWith({ y: 290 });
});

test('does not scroll for a field that is visible', () => {
  expect(openKeyboard({ fieldTop: 500, scrollTop: 400 })).not.toHaveBeenCalled();
});
