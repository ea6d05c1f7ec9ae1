/** A sound in the app bundle: the value of importing an audio file. */
export type BundledSound = number;

export interface Audio {
  /** Loads a short sound that can be played again before it has ended. */
  loadEffect(sound: BundledSound): { play(): void; release(): void };
  /** Repeats `sound` until the returned function is called. */
  startLoop(sound: BundledSound): () => void;
}
