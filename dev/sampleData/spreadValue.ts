/** An evenly spread value in [0, 1) for each index; `step` is an irrational number. */
export function getSpreadValue(index: number, step: number): number {
  return (index * step) % 1;
}
