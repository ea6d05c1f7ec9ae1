/** A long computation that yields, with no value, after every step of at most 4 ms on Hermes. */
export type SlicedTask<Result> = Generator<void, Result, void>;

/** No step starts after this much of a slice has elapsed, which keeps a slice under 8 ms. */
const SLICE_BUDGET_MS = 3;

/** Runs the steps of one slice. */
export function runSlice<Result>(task: SlicedTask<Result>): IteratorResult<void, Result> {
  const deadlineMs = Date.now() + SLICE_BUDGET_MS;
  let step = task.next();
  while (!step.done && Date.now() < deadlineMs) step = task.next();
  return step;
}

/** Runs `task` between turns of the event loop. Resolves to null if `signal` aborts first. */
export async function runInSlices<Result>(
  task: SlicedTask<Result>,
  signal?: AbortSignal,
): Promise<Result | null> {
  for (;;) {
    await new Promise((resolve) => setTimeout(resolve, 0));
    if (signal?.aborted) return null;
    const step = runSlice(task);
    if (step.done) return step.value;
  }
}

/** Runs `task` without pausing, for callers that have no frames to draw. */
export function runToCompletion<Result>(task: SlicedTask<Result>): Result {
  let step = task.next();
  while (!step.done) step = task.next();
  return step.value;
}
