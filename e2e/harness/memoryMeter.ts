/**
 * Adds up what a phone holds for a GL context: its textures, the arrays that pixels are read into,
 * and each upload, of which expo-gl queues a copy until the next blocking call.
 */
export function createMemoryMeter() {
  const readBuffers = new Set<ArrayBuffer>();
  let heldBytes = 0;
  let queuedBytes = 0;
  let peakBytes = 0;

  function observeCalls(gl, method: string, listener) {
    const original = gl[method];
    gl[method] = (...args) => {
      listener(...args);
      peakBytes = Math.max(peakBytes, heldBytes + queuedBytes);
      if (method === 'readPixels') queuedBytes = 0;
      return original(...args);
    };
  }

  return {
    getPeakBytes: () => peakBytes,
    observeContext(gl) {
      observeCalls(gl, 'texStorage2D', (target, levelCount, format, width, height) => {
        heldBytes += 4 * width * height;
      });
      // The source stays alive beside its copy until it is collected.
      observeCalls(gl, 'texSubImage2D', (...args) => {
        const source = args.at(-1);
        queuedBytes += 2 * (source.data ?? source).byteLength;
      });
      observeCalls(gl, 'readPixels', (x, y, width, height, format, type, { buffer }) => {
        if (!readBuffers.has(buffer)) heldBytes += buffer.byteLength;
        readBuffers.add(buffer);
        queuedBytes += 4 * width * height;
      });
    },
  };
}
