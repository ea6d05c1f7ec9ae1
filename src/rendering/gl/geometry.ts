import { sum } from 'es-toolkit';

/** Quads that a vertex shader positions from per-instance attributes and `QUAD_CORNER`. */
interface InstancedQuads {
  /** Replaces the attributes with those of the first `instanceCount` instances in `instanceData`. */
  upload(instanceData: Float32Array, instanceCount: number): void;
  draw(instanceCount: number): void;
  dispose(): void;
}

export interface Mesh {
  draw(): void;
  dispose(): void;
}

const QUAD_VERTEX_COUNT = 4;
const QUAD_INDICES = [0, 1, 2, 2, 1, 3];

/** Creates a vertex array of interleaved float attributes at locations 0, 1, 2 and so on. */
function createVertexArray(
  gl: WebGL2RenderingContext,
  buffer: WebGLBuffer,
  attributeSizes: readonly number[],
  divisor: number,
): WebGLVertexArrayObject {
  const vertexArray = gl.createVertexArray();
  const strideBytes = sum(attributeSizes) * Float32Array.BYTES_PER_ELEMENT;
  let offsetBytes = 0;
  gl.bindVertexArray(vertexArray);
  gl.bindBuffer(gl.ARRAY_BUFFER, buffer);
  attributeSizes.forEach((size, location) => {
    gl.enableVertexAttribArray(location);
    gl.vertexAttribPointer(location, size, gl.FLOAT, false, strideBytes, offsetBytes);
    gl.vertexAttribDivisor(location, divisor);
    offsetBytes += size * Float32Array.BYTES_PER_ELEMENT;
  });
  return vertexArray;
}

/** `attributeSizes[n]` is the number of floats in the attribute with `layout(location = n)`. */
export function createInstancedQuads(
  gl: WebGL2RenderingContext,
  attributeSizes: readonly number[],
  usage: 'static' | 'dynamic',
): InstancedQuads {
  const buffer = gl.createBuffer();
  const vertexArray = createVertexArray(gl, buffer, attributeSizes, 1);
  const glUsage = usage === 'static' ? gl.STATIC_DRAW : gl.DYNAMIC_DRAW;
  const stride = sum(attributeSizes);
  return {
    upload(instanceData, instanceCount) {
      gl.bindBuffer(gl.ARRAY_BUFFER, buffer);
      gl.bufferData(gl.ARRAY_BUFFER, instanceData.subarray(0, instanceCount * stride), glUsage);
    },
    draw(instanceCount) {
      gl.bindVertexArray(vertexArray);
      gl.drawArraysInstanced(gl.TRIANGLE_STRIP, 0, QUAD_VERTEX_COUNT, instanceCount);
    },
    dispose() {
      gl.deleteVertexArray(vertexArray);
      gl.deleteBuffer(buffer);
    },
  };
}

function createIndexedMesh(
  gl: WebGL2RenderingContext,
  attributeSizes: readonly number[],
  vertices: Float32Array,
  indices: Uint16Array,
): Mesh {
  const indexCount = indices.length;
  const vertexBuffer = gl.createBuffer();
  const indexBuffer = gl.createBuffer();
  const vertexArray = createVertexArray(gl, vertexBuffer, attributeSizes, 0);
  gl.bufferData(gl.ARRAY_BUFFER, vertices, gl.STATIC_DRAW);
  gl.bindBuffer(gl.ELEMENT_ARRAY_BUFFER, indexBuffer);
  gl.bufferData(gl.ELEMENT_ARRAY_BUFFER, indices, gl.STATIC_DRAW);
  return {
    draw() {
      gl.bindVertexArray(vertexArray);
      gl.drawElements(gl.TRIANGLES, indexCount, gl.UNSIGNED_SHORT, 0);
    },
    dispose() {
      gl.deleteVertexArray(vertexArray);
      gl.deleteBuffer(vertexBuffer);
      gl.deleteBuffer(indexBuffer);
    },
  };
}

/**
 * Up to 16,383 unchanging quads, from the same data and shader as `createInstancedQuads`. It repeats
 * the attributes for each corner, because thousands of four-vertex instances keep a GPU half idle.
 */
export function createQuadMesh(
  gl: WebGL2RenderingContext,
  attributeSizes: readonly number[],
  quadData: Float32Array,
): Mesh {
  const stride = sum(attributeSizes);
  const quadCount = quadData.length / stride;
  const vertices = new Float32Array(quadData.length * QUAD_VERTEX_COUNT);
  const indices = new Uint16Array(quadCount * QUAD_INDICES.length);
  for (let quad = 0; quad < quadCount; quad++) {
    const attributes = quadData.subarray(quad * stride, (quad + 1) * stride);
    const firstVertex = quad * QUAD_VERTEX_COUNT;
    for (let corner = 0; corner < QUAD_VERTEX_COUNT; corner++) {
      vertices.set(attributes, (firstVertex + corner) * stride);
    }
    for (let index = 0; index < QUAD_INDICES.length; index++) {
      indices[quad * QUAD_INDICES.length + index] = firstVertex + QUAD_INDICES[index]!;
    }
  }
  return createIndexedMesh(gl, attributeSizes, vertices, indices);
}

/** A grid of triangles whose `vec2` attribute at location 0 runs from (0, 0) to (1, 1). */
export function createGridMesh(
  gl: WebGL2RenderingContext,
  columnCount: number,
  rowCount: number,
): Mesh {
  const positions: number[] = [];
  const indices: number[] = [];
  for (let row = 0; row <= rowCount; row++) {
    for (let column = 0; column <= columnCount; column++) {
      positions.push(column / columnCount, row / rowCount);
      if (row < rowCount && column < columnCount) {
        const top = row * (columnCount + 1) + column;
        const bottom = top + columnCount + 1;
        indices.push(top, bottom, top + 1, top + 1, bottom, bottom + 1);
      }
    }
  }
  return createIndexedMesh(gl, [2], new Float32Array(positions), new Uint16Array(indices));
}
