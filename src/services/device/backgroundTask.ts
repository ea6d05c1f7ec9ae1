import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

const TASK_NAME = 'refresh';
/** Only a lower bound: iOS typically runs the task overnight, and both systems need a network. */
const MINIMUM_INTERVAL_MINUTES = 30;

/** Call this while the entry file loads: a task that is undefined when it fires is unregistered. */
export function registerBackgroundTask(run: () => Promise<void>): void {
  defineTask(TASK_NAME, () =>
    run().then(
      () => BackgroundTaskResult.Success,
      () => BackgroundTaskResult.Failed,
    ),
  );
  registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES }).catch(console.error);
}
