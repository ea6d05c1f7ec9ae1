type OptionalLayer = 'constellationLines' | 'ground' | 'compass' | 'labels';

/** How a picture of the sky differs from the live view. */
export interface SkyStyle {
  /** Hiding the ground also hides the compass points, and hiding labels the deep-sky marks. */
  hiddenLayers: readonly OptionalLayer[];
  /** Multiplies the radii of stars and the widths of lines. */
  starScale: number;
  /** Draws a dark sky wherever the Sun is. */
  forcesNight: boolean;
}

export const LIVE_SKY_STYLE: SkyStyle = { hiddenLayers: [], starScale: 1, forcesNight: false };
