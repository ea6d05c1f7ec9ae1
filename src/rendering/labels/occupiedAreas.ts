const MAX_AREA_COUNT = 256;

/** The rectangles that labels must keep clear of. Each is given by its centre and size, in points. */
export interface OccupiedAreas {
  clear(): void;
  add(x: number, y: number, width: number, height: number): void;
  isFree(x: number, y: number, width: number, height: number): boolean;
}

export function createOccupiedAreas(): OccupiedAreas {
  const areas = new Float32Array(4 * MAX_AREA_COUNT);
  let length = 0;
  return {
    clear() {
      length = 0;
    },
    add(x, y, width, height) {
      if (length === areas.length) return;
      areas[length++] = x - width / 2;
      areas[length++] = y - height / 2;
      areas[length++] = x + width / 2;
      areas[length++] = y + height / 2;
    },
    isFree(x, y, width, height) {
      const left = x - width / 2;
      const top = y - height / 2;
      const right = left + width;
      const bottom = top + height;
      for (let offset = 0; offset < length; offset += 4) {
        if (
          bottom > areas[offset + 1]! &&
          top < areas[offset + 3]! &&
          right > areas[offset]! &&
          left < areas[offset + 2]!
        ) {
          return false;
        }
      }
      // A full list cannot record another label, so it admits none.
      return length < areas.length;
    },
  };
}
