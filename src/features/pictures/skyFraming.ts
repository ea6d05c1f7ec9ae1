import type { HorizontalCoordinates } from '../../astronomy/directions';

/** Which part of the sky a picture shows. Lengths are in points. */
export interface SkyFraming {
  view: HorizontalCoordinates & { zoom: number };
  width: number;
  height: number;
  /** Where the view's direction lands, from the top. The default is the middle. */
  centerY?: number;
  /** Gets a ring, and its constellation is drawn in gold. */
  objectId?: string | null;
}

/** Every sky picture is laid out at this width and scaled, so that a preview matches its export. */
const LAYOUT_WIDTH = 360;

export function scaleToLayoutWidth(framing: SkyFraming): SkyFraming {
  const { width, height, centerY = height / 2 } = framing;
  const scale = LAYOUT_WIDTH / width;
  return {
    ...framing,
    width: LAYOUT_WIDTH,
    height: Math.round(height * scale),
    centerY: Math.round(centerY * scale),
  };
}
