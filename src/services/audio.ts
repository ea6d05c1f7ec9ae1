export type Audio = object;
