import { act, screen } from '@testing-library/react-native';
import { GLView } from 'expo-gl';
import { Component } from 'react';
import { Text } from 'react-native';

import { renderWithProviders } from '../../test/renderWithProviders';
import { createInSteps } from '../rendering/gl/glSetup';

import { GlSurface } from './GlSurface';

jest.mock('expo-gl', () => ({ GLView: () => null }));

class MessageBoundary extends Component {
  state = { error: null };
  static getDerivedStateFromError = (error) => ({ error });
  render = () => (this.state.error ? <Text>{this.state.error.message}</Text> : this.props.children);
}

async function renderSurface(runStep) {
  const dispose = jest.fn();
  function* setUp() {
    yield* createInSteps([runStep]);
    return dispose;
  }
  await renderWithProviders(
    <MessageBoundary>
      <GlSurface width={1} height={1} setUp={setUp} />
    </MessageBoundary>,
  );
  await act(async () => screen.UNSAFE_getByType(GLView).props.onContextCreate({}));
  await act(() => new Promise((resolve) => setTimeout(resolve)));
  return dispose;
}

test('disposes of its resources when it unmounts', async () => {
  const dispose = await renderSurface(jest.fn());
  screen.unmount();
  expect(dispose).toHaveBeenCalledTimes(1);
});

test('passes a failed set-up to the error boundary', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  await renderSurface(() => {
    throw new Error('Shader program failed to link');
  });
  expect(await screen.findByText('Shader program failed to link')).toBeTruthy();
});
