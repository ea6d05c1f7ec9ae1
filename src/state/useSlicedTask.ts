import { useEffect, useState } from 'react';

import { runInSlices, type SlicedTask } from '../astronomy/slices';

/** The task's result, or undefined while it runs. A new `createTask` restarts it, so memoise it. */
export function useSlicedTask<Result>(createTask: () => SlicedTask<Result>): Result | undefined {
  const [finished, setFinished] = useState<{ createTask: unknown; result: Result }>();
  useEffect(() => {
    const controller = new AbortController();
    void runInSlices(createTask(), controller.signal).then((result) => {
      if (!controller.signal.aborted) setFinished({ createTask, result: result as Result });
    });
    return () => controller.abort();
  }, [createTask]);
  return finished?.createTask === createTask ? finished.result : undefined;
}
