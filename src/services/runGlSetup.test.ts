import { noop } from 'es-toolkit';

import { createInSteps } from '../rendering/gl/glSetup';

import { runGlSetup } from './runGlSetup';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function createAppState() {
  let isActive = true;
  let notify = noop;
  return {
    isActive: () => isActive,
    subscribe(listener) {
      notify = listener;
      return noop;
    },
    setActive(value) {
      isActive = value;
      notify();
    },
  };
}

test('resolves to the result of the last step', async () => {
  const result = runGlSetup(createInSteps([() => 'first', () => 'second']), createAppState());
  await jest.runAllTimersAsync();
  expect(await result).toEqual(['first', 'second']);
});

test('lets other tasks run between steps', async () => {
  const events = [];
  const setup = createInSteps([
    () => setTimeout(() => events.push('other task')),
    () => events.push('second step'),
  ]);
  void runGlSetup(setup, createAppState());
  await jest.runAllTimersAsync();
  expect(events).toEqual(['other task', 'second step']);
});

describe('when the app turns inactive between two steps', () => {
  async function interruptSetup() {
    const appState = createAppState();
    const secondStep = jest.fn();
    void runGlSetup(createInSteps([() => appState.setActive(false), secondStep]), appState);
    await jest.runAllTimersAsync();
    return { appState, secondStep };
  }

  test('runs no further step', async () => {
    const { secondStep } = await interruptSetup();
    expect(secondStep).not.toHaveBeenCalled();
  });

  test('continues once it is active again', async () => {
    const { appState, secondStep } = await interruptSetup();
    appState.setActive(true);
    await jest.runAllTimersAsync();
    expect(secondStep).toHaveBeenCalled();
  });
});

test('rejects instead of running a step after an abort', async () => {
  const abortController = new AbortController();
  const setup = createInSteps([() => abortController.abort(), noop]);
  const result = runGlSetup(setup, createAppState(), abortController.signal).catch(String);
  await jest.runAllTimersAsync();
  expect(await result).toMatch('aborted');
});
