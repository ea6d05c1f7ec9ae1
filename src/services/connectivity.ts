export type Connectivity = object;
