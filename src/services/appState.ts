export interface AppStateMonitor {
  /** False in the background, and on iOS also behind a permission prompt or Control Center. */
  isActive(): boolean;
  /** Returns the unsubscriber. */
  subscribe(listener: () => void): () => void;
}

export function waitUntilActive(appState: AppStateMonitor): Promise<void> {
  return new Promise((resolve) => {
    if (appState.isActive()) return resolve();
    const unsubscribe = appState.subscribe(() => {
      if (!appState.isActive()) return;
      unsubscribe();
      resolve();
    });
  });
}
