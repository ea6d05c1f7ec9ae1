import { runInSlices, type SlicedTask } from '../../astronomy/slices';

export const INITIAL_CHECKSUM = 0x811c9dc5;

const FNV_PRIME = 0x01000193;
const STEP_CODE_UNITS = 32_768;

function hashText(checksum: number, text: string): number {
  let hash = checksum;
  for (let index = 0; index < text.length; index++) {
    hash = Math.imul(hash ^ text.charCodeAt(index), FNV_PRIME);
  }
  return hash >>> 0;
}

/** Continues a 32-bit FNV-1a hash over the UTF-16 code units of `text`. Long text is sliced. */
export async function updateChecksum(checksum: number, text: string): Promise<number> {
  if (text.length <= STEP_CODE_UNITS) return hashText(checksum, text);

  let hash = checksum;
  function* hashInSteps(): SlicedTask<void> {
    for (let start = 0; start < text.length; start += STEP_CODE_UNITS) {
      hash = hashText(hash, text.slice(start, start + STEP_CODE_UNITS));
      yield;
    }
  }
  await runInSlices(hashInSteps());
  return hash;
}
