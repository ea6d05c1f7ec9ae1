import { clamp } from 'es-toolkit';

/** Eases from 0 at `start` to 1 at `end`; `start` may exceed `end`. GLSL twin: `smoothRamp`. */
export function smoothstep(start: number, end: number, value: number): number {
  const fraction = clamp((value - start) / (end - start), 0, 1);
  return fraction * fraction * (3 - 2 * fraction);
}
