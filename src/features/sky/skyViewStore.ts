import { create } from 'zustand';

/** What the sky's chrome shows. Values that change every frame are not kept here. */
interface SkyViewState {
  /** The zoom to one decimal, as the pill shows it. */
  displayedZoom: number;
  isCameraOn: boolean;
  sensorStatus: 'waiting' | 'available' | 'unavailable';
  isCompassDisturbed: boolean;
  isHeadingAligned: boolean;
  /** The object that the user is being asked to point at, to correct the compass. */
  aligningObjectId: string | null;
  /** Whether the selected, or else the centred, object is drawn larger than its true size. */
  isDiscEnlarged: boolean;
  /** The instant under the finger, while the time scrubber is dragged. */
  scrubTimeMs: number | null;
  openPanel: 'menu' | 'time' | 'cameraDenied' | null;
}

export const useSkyViewStore = create<SkyViewState>(() => ({
  displayedZoom: 1,
  isCameraOn: false,
  sensorStatus: 'waiting',
  isCompassDisturbed: false,
  isHeadingAligned: false,
  aligningObjectId: null,
  isDiscEnlarged: false,
  scrubTimeMs: null,
  openPanel: null,
}));

/** Also cancels the alignment prompt, which would hide the time panel and the guide. */
export function openPanel(panel: SkyViewState['openPanel']): void {
  useSkyViewStore.setState({ openPanel: panel, aligningObjectId: null });
}

export function closePanel(): void {
  openPanel(null);
}
