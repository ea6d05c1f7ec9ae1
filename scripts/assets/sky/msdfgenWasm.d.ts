// The package ships these types but leaves them out of its `exports`.
/* eslint-disable @typescript-eslint/consistent-type-imports */
declare module 'msdfgen-wasm' {
  export const Msdfgen: typeof import('../../../node_modules/msdfgen-wasm/dist/types').Msdfgen;
}
