export interface Clock {
  /** Milliseconds since the epoch. It can jump when the phone's time is changed. */
  getTimeMs(): number;
}
