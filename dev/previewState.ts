import { create } from 'zustand';

/** The simulated phone. The panel edits it, and so do tests, through `window.previewState`. */
export interface PreviewState {
  /** The preview's clock minus the real one. */
  clockOffsetMs: number;
  latitudeDeg: number;
  longitudeDeg: number;
  location: 'granted' | 'denied' | 'slow' | 'unavailable';
  azimuthDeg: number;
  altitudeDeg: number;
  panRateDegPerSec: number;
  sensors: 'working' | 'disturbed' | 'absent';
  camera: 'granted' | 'denied';
  /** What the night photo's camera delivers. `clouding` hides the stars after a few frames. */
  burst: 'clear' | 'cloudy' | 'clouding' | 'failing';
  freeSpaceBytes: number;
  isOnline: boolean;
}

export function readQueryParameter(name: string): string | null {
  return new URLSearchParams(window.location.search).get(name);
}

function readNumber(name: string, defaultValue: number): number {
  return Number(readQueryParameter(name) ?? defaultValue);
}

function readChoice<Choice extends string>(name: string, choices: [Choice, ...Choice[]]): Choice {
  return choices.find((choice) => choice === readQueryParameter(name)) ?? choices[0];
}

export const backendUrl = readQueryParameter('backend') ?? 'http://127.0.0.1:8787';

const startTime = readQueryParameter('time');

export const usePreviewState = create<PreviewState>(() => ({
  clockOffsetMs: startTime === null ? 0 : Date.parse(startTime) - Date.now(),
  latitudeDeg: readNumber('lat', 41.0138),
  longitudeDeg: readNumber('lon', 28.9497),
  location: readChoice('location', ['granted', 'denied', 'slow', 'unavailable']),
  azimuthDeg: readNumber('azimuth', 180),
  altitudeDeg: readNumber('altitude', 35),
  panRateDegPerSec: readNumber('panRateDegPerSec', 0),
  sensors: readChoice('sensors', ['working', 'disturbed', 'absent']),
  camera: readChoice('camera', ['granted', 'denied']),
  burst: readChoice('burst', ['clear', 'cloudy', 'clouding', 'failing']),
  freeSpaceBytes: readNumber('freeSpaceBytes', 8e9),
  isOnline: true,
}));

declare global {
  interface Window {
    previewState: typeof usePreviewState;
  }
}

window.previewState = usePreviewState;
