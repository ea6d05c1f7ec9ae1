import { runInSlices, runToCompletion } from './slices';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Each step takes 2 ms of the fake clock. */
function* countSteps(stepCount, onStep = () => {}) {
  for (let index = 0; index < stepCount; index++) {
    jest.setSystemTime(Date.now() + 2);
    onStep();
    yield;
  }
  return stepCount;
}

test('resolves to the result of the task', async () => {
  const result = runInSlices(countSteps(10));
  await jest.runAllTimersAsync();
  await expect(result).resolves.toBe(10);
});

test('returns to the event loop once the slice budget is spent', async () => {
  const events = [];
  const result = runInSlices(countSteps(4, () => events.push('step')));
  setTimeout(() => events.push('timer'), 0);
  await jest.runAllTimersAsync();
  await result;
  expect(events).toEqual(['step', 'step', 'timer', 'step', 'step']);
});

test.each([
  { frameMs: 13, expectedStepCount: 2 },
  { frameMs: 80, expectedStepCount: 10 },
  { frameMs: 1000, expectedStepCount: 20 },
])(
  'runs $expectedStepCount steps in the slice after a frame of $frameMs ms',
  async ({ frameMs, expectedStepCount }) => {
    const onStep = jest.fn();
    let firstSliceStepCount;
    const result = runInSlices(countSteps(100, onStep));
    setTimeout(() => (firstSliceStepCount = onStep.mock.calls.length), 0);
    jest.setSystemTime(Date.now() + frameMs);
    await jest.runAllTimersAsync();
    await result;
    expect(firstSliceStepCount).toBe(expectedStepCount);
  },
);

test('resolves to null after an abort', async () => {
  const controller = new AbortController();
  const result = runInSlices(
    countSteps(10, () => controller.abort()),
    controller.signal,
  );
  await jest.runAllTimersAsync();
  await expect(result).resolves.toBeNull();
});

test('runs a task to completion synchronously', () => {
  expect(runToCompletion(countSteps(10))).toBe(10);
});
