/** A float, the components of a vector, matrix or array, or the texture of a `sampler2D`. */
type UniformValue = number | ArrayLike<number> | WebGLTexture;

/** Values by uniform name. Keep one object and mutate it, so that a frame allocates nothing. */
export type UniformValues = Readonly<Record<string, UniformValue>>;

export interface ShaderProgram {
  /**
   * Makes the program current and sets each of its uniforms from `values`, or else from
   * `sharedValues`. Throws if a uniform is in neither.
   */
  use(values: UniformValues, sharedValues?: UniformValues): void;
  dispose(): void;
}

interface UniformSetter {
  name: string;
  setValue(value: UniformValue): void;
}

// A fragment shader's integers default to mediump, which is 16 bits on many GPUs.
const SOURCE_HEADER =
  '#version 300 es\nprecision highp float;\nprecision highp int;\nprecision highp sampler2D;\n';

function compileShader(gl: WebGL2RenderingContext, type: GLenum, source: string): WebGLShader {
  const shader = gl.createShader(type)!;
  gl.shaderSource(shader, SOURCE_HEADER + source);
  gl.compileShader(shader);
  return shader;
}

function linkProgram(
  gl: WebGL2RenderingContext,
  vertexSource: string,
  fragmentSource: string,
): WebGLProgram {
  const program = gl.createProgram();
  const shaders = [
    compileShader(gl, gl.VERTEX_SHADER, vertexSource),
    compileShader(gl, gl.FRAGMENT_SHADER, fragmentSource),
  ];
  shaders.forEach((shader) => gl.attachShader(program, shader));
  gl.linkProgram(program);
  if (!gl.getProgramParameter(program, gl.LINK_STATUS)) {
    const shaderLogs = shaders.map((shader) => gl.getShaderInfoLog(shader)).join('');
    throw new Error(`Shader program failed to link: ${gl.getProgramInfoLog(program)}${shaderLogs}`);
  }
  shaders.forEach((shader) => gl.deleteShader(shader));
  return program;
}

function createScalarSetter(
  gl: WebGL2RenderingContext,
  location: WebGLUniformLocation,
): UniformSetter['setValue'] {
  let currentValue: UniformValue = NaN;
  return (value) => {
    if (value !== currentValue) gl.uniform1f(location, value as number);
    currentValue = value;
  };
}

function createArraySetter(
  setComponents: (components: Float32List) => void,
): UniformSetter['setValue'] {
  let currentComponents: Float64Array | undefined;
  return (value) => {
    const components = value as Float32List;
    currentComponents ??= new Float64Array(components.length).fill(NaN);
    for (let index = 0; index < currentComponents.length; index++) {
      if (components[index] !== currentComponents[index]) {
        currentComponents.set(components);
        setComponents(components);
        return;
      }
    }
  };
}

/** Most uniforms keep their value from frame to frame, so a setter skips the GL call for those. */
function createValueSetter(
  gl: WebGL2RenderingContext,
  { name, type, size }: WebGLActiveInfo,
  location: WebGLUniformLocation,
): UniformSetter['setValue'] {
  switch (type) {
    case gl.FLOAT:
      return size > 1
        ? createArraySetter((value) => gl.uniform1fv(location, value))
        : createScalarSetter(gl, location);
    case gl.FLOAT_VEC2:
      return createArraySetter((value) => gl.uniform2fv(location, value));
    case gl.FLOAT_VEC3:
      return createArraySetter((value) => gl.uniform3fv(location, value));
    case gl.FLOAT_VEC4:
      return createArraySetter((value) => gl.uniform4fv(location, value));
    case gl.FLOAT_MAT3:
      return createArraySetter((value) => gl.uniformMatrix3fv(location, false, value));
    default:
      throw new Error(`Uniform ${name} must be float, vec2, vec3, vec4, mat3 or sampler2D.`);
  }
}

function createUniformSetters(gl: WebGL2RenderingContext, program: WebGLProgram): UniformSetter[] {
  const uniformCount: number = gl.getProgramParameter(program, gl.ACTIVE_UNIFORMS);
  let samplerCount = 0;
  gl.useProgram(program);
  return Array.from({ length: uniformCount }, (_, index) => {
    const info = gl.getActiveUniform(program, index)!;
    const location = gl.getUniformLocation(program, info.name)!;
    const name = info.name.replace('[0]', '');
    if (info.type !== gl.SAMPLER_2D) {
      return { name, setValue: createValueSetter(gl, info, location) };
    }
    const textureUnit = samplerCount++;
    gl.uniform1i(location, textureUnit);
    return {
      name,
      setValue(texture) {
        gl.activeTexture(gl.TEXTURE0 + textureUnit);
        gl.bindTexture(gl.TEXTURE_2D, texture);
      },
    };
  });
}

/**
 * Builds a GLSL ES 3.00 program; the version and precision lines are added here. It makes blocking
 * calls, so call it in a step of a `GlSetup` and never in a frame.
 */
export function createShaderProgram(
  gl: WebGL2RenderingContext,
  vertexSource: string,
  fragmentSource: string,
): ShaderProgram {
  const program = linkProgram(gl, vertexSource, fragmentSource);
  const setters = createUniformSetters(gl, program);
  return {
    use(values, sharedValues) {
      gl.useProgram(program);
      for (let index = 0; index < setters.length; index++) {
        const setter = setters[index]!;
        const value = values[setter.name] ?? sharedValues?.[setter.name];
        if (value === undefined) {
          throw new Error(`No value for uniform ${setter.name}.`);
        }
        setter.setValue(value);
      }
    },
    dispose: () => gl.deleteProgram(program),
  };
}
