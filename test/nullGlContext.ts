/** A context on which every program links and every call does nothing, except for `overrides`. */
export function createNullGlContext(overrides: object = {}): WebGL2RenderingContext {
  const linkStatus = 1;
  const members: Record<string | symbol, unknown> = {
    drawingBufferWidth: 1170,
    drawingBufferHeight: 2532,
    LINK_STATUS: linkStatus,
    getProgramParameter: (_: unknown, name: unknown) => Number(name === linkStatus),
    ...overrides,
  };
  const createHandle = (): object => members;
  return new Proxy(members, {
    get: (_, name) => members[name] ?? createHandle,
  }) as unknown as WebGL2RenderingContext;
}
