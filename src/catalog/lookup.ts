/** Reads an element whose presence the generated catalogue guarantees. */
export function getElement<Element>(elements: ArrayLike<Element>, index: number): Element {
  const element = elements[index];
  if (element === undefined) {
    throw new RangeError(`index ${index} is outside 0 to ${elements.length - 1}.`);
  }
  return element;
}

/** Defers `createValue` to the first call, and returns the same value from then on. */
export function createLazyGetter<Value>(createValue: () => Value): () => Value {
  let value: Value | undefined;
  return () => (value ??= createValue());
}
