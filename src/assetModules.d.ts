// Metro resolves a bundled file to an opaque module id.
declare module '*.jpg' {
  const moduleId: number;
  export default moduleId;
}

declare module '*.png' {
  const moduleId: number;
  export default moduleId;
}

declare module '*.wav' {
  const moduleId: number;
  export default moduleId;
}

declare module '*.m4a' {
  const moduleId: number;
  export default moduleId;
}
