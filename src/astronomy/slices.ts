import { clamp } from 'es-toolkit';

/** A long computation that yields, with no value, after every step of at most 4 ms on Hermes. */
export type SlicedTask<Result> = Generator<void, Result, void>;

/** No step starts after this much of a slice has elapsed, which keeps a slice under 8 ms. */
const SLICE_BUDGET_MS = 3;
/** Behind slow frames a slice grows to this share of the wait, so that a task still ends soon. */
const WAIT_FRACTION = 1 / 4;
const MAX_SLICE_BUDGET_MS = 40;

/** Runs the steps of one slice. */
export function runSlice<Result>(
  task: SlicedTask<Result>,
  budgetMs = SLICE_BUDGET_MS,
): IteratorResult<void, Result> {
  const deadlineMs = Date.now() + budgetMs;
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
    const waitStartMs = Date.now();
    await new Promise((resolve) => setTimeout(resolve, 0));
    if (signal?.aborted) return null;
    const waitMs = Date.now() - waitStartMs;
    const step = runSlice(
      task,
      clamp(waitMs * WAIT_FRACTION, SLICE_BUDGET_MS, MAX_SLICE_BUDGET_MS),
    );
    if (step.done) return step.value;
  }
}

/** Runs `task` without pausing, for callers that have no frames to draw. */
export function runToCompletion<Result>(task: SlicedTask<Result>): Result {
  let step = task.next();
  while (!step.done) step = task.next();
  return step.value;
}
