/** Eases from 0 at `start` to 1 at `end`; `start` may exceed `end`. GLSL twin: `smoothRamp`. */
export function smoothstep(start: number, end: number, value: number): number {
  const fraction = Math.min(1, Math.max(0, (value - start) / (end - start)));
  return fraction * fraction * (3 - 2 * fraction);
}
