/** Methods that expo-gl declares and that throw when called. */
const UNIMPLEMENTED_METHODS = new Set([
  'clientWaitSync',
  'compressedTexImage2D',
  'compressedTexImage3D',
  'compressedTexSubImage2D',
  'compressedTexSubImage3D',
  'deleteSync',
  'fenceSync',
  'getActiveUniformBlockParameter',
  'getBufferSubData',
  'getFramebufferAttachmentParameter',
  'getRenderbufferParameter',
  'getSyncParameter',
  'getTexParameter',
  'getUniform',
  'getVertexAttrib',
  'getVertexAttribOffset',
  'isSync',
  'renderbufferStorageMultisample',
  'waitSync',
]);

/** On a phone these wait for the GL thread. */
const BLOCKING_METHOD_PATTERN = /^(get|is)[A-Z]|^(checkFramebufferStatus|readPixels)$/;

const UNSUPPORTED_PARAMETER_PATTERN =
  /^(.*FRAMEBUFFER|RENDERBUFFER|SAMPLER|VERTEX_ARRAY|UNIFORM_BUFFER|COPY_.*|TRANSFORM_.*|TEXTURE)_BINDING/;

interface StrictGlContext {
  gl: WebGL2RenderingContext;
  /** Runs `drawFrame`, during which a blocking call throws. */
  runFrame<Result>(drawFrame: () => Result): Result;
}

/** Says why expo-gl would mishandle a call that a browser accepts, or returns null. */
function findArgumentProblem(
  gl: WebGL2RenderingContext,
  constantNames: ReadonlyMap<unknown, string>,
  method: string,
  args: unknown[],
): string | null {
  if (method === 'texSubImage2D' && args.at(-1) === null) {
    return 'null pixels overflow the heap';
  }
  if (method.startsWith('uniform') && args.at(-1) instanceof Float64Array) {
    return 'a Float64Array is rejected';
  }
  if (method === 'readPixels' && (args[4] !== gl.RGBA || args[5] !== gl.UNSIGNED_BYTE)) {
    return 'format must be RGBA and type UNSIGNED_BYTE';
  }
  if (
    method === 'pixelStorei' &&
    args[0] !== gl.UNPACK_FLIP_Y_WEBGL &&
    args[0] !== gl.UNPACK_ALIGNMENT
  ) {
    return 'pname must be UNPACK_FLIP_Y_WEBGL or UNPACK_ALIGNMENT';
  }
  if ((method === 'bufferData' || method === 'bufferSubData') && args.length > 3) {
    return 'srcOffset and length are ignored';
  }
  if (
    method === 'getParameter' &&
    UNSUPPORTED_PARAMETER_PATTERN.test(constantNames.get(args[0]) ?? '')
  ) {
    return `${constantNames.get(args[0])} cannot be queried`;
  }
  return null;
}

/** Wraps a browser's context so that it throws where expo-gl would fail or stall. */
export function createStrictGlContext(browserGl: WebGL2RenderingContext): StrictGlContext {
  const members = browserGl as unknown as Record<string, unknown>;
  const wrapper: Record<string, unknown> = {};
  const constantNames = new Map<unknown, string>();
  let isInFrame = false;

  for (const name in members) {
    const member = members[name];
    if (typeof member !== 'function') {
      wrapper[name] = member;
      constantNames.set(member, name);
      continue;
    }
    wrapper[name] = (...args: unknown[]): unknown => {
      if (UNIMPLEMENTED_METHODS.has(name)) {
        throw new Error(`expo-gl does not implement ${name}.`);
      }
      if (isInFrame && BLOCKING_METHOD_PATTERN.test(name)) {
        throw new Error(`${name} blocks on expo-gl and must not be called in a frame.`);
      }
      const problem = findArgumentProblem(browserGl, constantNames, name, args);
      if (problem) {
        throw new Error(`Unsupported ${name} call on expo-gl: ${problem}.`);
      }
      return member.apply(browserGl, args);
    };
  }

  return {
    gl: wrapper as unknown as WebGL2RenderingContext,
    runFrame(drawFrame) {
      isInFrame = true;
      try {
        return drawFrame();
      } finally {
        isInFrame = false;
      }
    },
  };
}
