import { AccessibilityInfo } from 'react-native';

import { renderWithProviders } from '../../test/renderWithProviders';

import { InlineError } from './InlineError';

test('announces its message to VoiceOver', () => {
  renderWithProviders(<InlineError message="Enter a title." />);
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Enter a title.');
});
