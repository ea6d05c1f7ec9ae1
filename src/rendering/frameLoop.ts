/** The first frame after a rest advances as if it followed at 60 Hz. */
export const NOMINAL_FRAME_MS = 1000 / 60;

export interface FrameLoop {
  /** Schedules one frame, unless one is already due or the loop is paused. */
  requestFrame(): void;
  setIsRunning(isRunning: boolean): void;
}

/** Draws on demand: `drawFrame` returns whether it needs another frame, so a still view costs nothing. */
export function createFrameLoop(
  drawFrame: (frameTimeMs: number, elapsedMs: number) => boolean,
): FrameLoop {
  let isRunning = false;
  let requestId: number | null = null;
  let animationFrameTimeMs: number | null = null;

  function runFrame(frameTimeMs: number): void {
    requestId = null;
    const elapsedMs =
      animationFrameTimeMs === null ? NOMINAL_FRAME_MS : frameTimeMs - animationFrameTimeMs;
    const isAnimating = drawFrame(frameTimeMs, elapsedMs);
    animationFrameTimeMs = isAnimating ? frameTimeMs : null;
    if (isAnimating) requestFrame();
  }

  function requestFrame(): void {
    if (isRunning) requestId ??= requestAnimationFrame(runFrame);
  }

  return {
    requestFrame,
    setIsRunning(value) {
      isRunning = value;
      if (requestId !== null) cancelAnimationFrame(requestId);
      requestId = null;
      animationFrameTimeMs = null;
      requestFrame();
    },
  };
}
