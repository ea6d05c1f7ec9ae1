import { screen } from '@testing-library/react-native';

import { renderWithProviders } from '../../test/renderWithProviders';
import { ThemeProvider } from '../theme';

import { AppText } from './AppText';

function renderText(text, isNightVision) {
  renderWithProviders(
    <ThemeProvider isNightVision={isNightVision}>
      <AppText testID="text">{text}</AppText>
    </ThemeProvider>,
  );
  return screen.getByTestId('text');
}

test.each(['🌙', '👨‍👩‍👧', '❤️', '🇹🇷', '1️⃣', '✌🏽'])(
  'night vision shows %s as a plain star',
  (emoji) => {
    expect(renderText(`Deniz ${emoji}`, true)).toHaveTextContent('Deniz ✦');
  },
);

test('night vision keeps letters, digits and plain symbols', () => {
  expect(renderText('© İzmir α 21° #1', true)).toHaveTextContent('© İzmir α 21° #1');
});

test('keeps emoji outside night vision', () => {
  expect(renderText('Deniz 🌙', false)).toHaveTextContent('Deniz 🌙');
});

test('upper-cases an overline by the language of the app', () => {
  renderWithProviders(<AppText variant="overline">Jüpiter</AppText>, { language: 'tr' });
  expect(screen.getByText('JÜPİTER')).toBeOnTheScreen();
});
