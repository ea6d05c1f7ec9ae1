const TIME_CONSTANT_MS = 80;

export interface EasedValue {
  value: number;
  target: number;
}

/** Moves `eased.value` toward its target. Returns whether it is still more than `tolerance` away. */
export function advanceEasedValue(
  eased: EasedValue,
  elapsedMs: number,
  tolerance: number,
): boolean {
  const remaining = (eased.target - eased.value) * Math.exp(-elapsedMs / TIME_CONSTANT_MS);
  const isMoving = Math.abs(remaining) > tolerance;
  eased.value = isMoving ? eased.target - remaining : eased.target;
  return isMoving;
}
