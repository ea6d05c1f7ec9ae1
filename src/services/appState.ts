export interface AppStateMonitor {
  /** False in the background, and on iOS also behind a permission prompt or Control Center. */
  isActive(): boolean;
  /** Returns the unsubscriber. */
  subscribe(listener: () => void): () => void;
}
