export type HapticKind = 'selection' | 'light' | 'heavy' | 'success' | 'warning';

export interface Haptics {
  play(kind: HapticKind): void;
}
