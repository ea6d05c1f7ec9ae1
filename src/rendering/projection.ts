import { mat3, type quat, type ReadonlyVec3, type vec2, type vec3 } from 'gl-matrix';

/** Angle across the short side of the rendered sky at 1×. */
const FIELD_OF_VIEW_RAD = Math.PI / 3;
/** expo-camera does not expose the lens, so a typical main camera is assumed (35 mm equivalent). */
const CAMERA_FOCAL_LENGTH_MM = 26;
/** Long side of a 4:3 frame that has the diagonal of a 35 mm frame. */
const CAMERA_FRAME_LENGTH_MM = 34.62;
const CAMERA_ASPECT_RATIO = 4 / 3;
/** Directions with a smaller divisor are behind the viewer or land far outside the view. */
export const MIN_PROJECTION_DIVISOR = 0.02;

/** The zoom at which a hemisphere exactly fills the short side of the view. */
export const ALL_SKY_ZOOM = FIELD_OF_VIEW_RAD / Math.PI;

/** Maps East-North-Up directions to points, measured from the top left of the view. */
export interface Projection {
  width: number;
  height: number;
  centerX: number;
  centerY: number;
  /** Scale on the pointing axis. */
  pointsPerRadian: number;
  /** Perspective, registered to the camera preview, instead of stereographic. */
  isPerspective: boolean;
  /** Column-major. Its columns are the screen's right, up and outward axes in East-North-Up. */
  readonly deviceToEnu: mat3;
}

interface ViewPose {
  orientation: quat;
  zoom: number;
  centerY: number;
  isOverCamera: boolean;
}

export function createProjection(width: number, height: number): Projection {
  return {
    width,
    height,
    centerX: width / 2,
    centerY: height / 2,
    pointsPerRadian: 1,
    isPerspective: false,
    deviceToEnu: mat3.create(),
  };
}

export function updateProjection(projection: Projection, pose: ViewPose): void {
  const shortSide = Math.min(projection.width, projection.height);
  const longSide = Math.max(projection.width, projection.height);
  // The camera preview fills the view and is cropped to it.
  const previewLength = Math.max(longSide, shortSide * CAMERA_ASPECT_RATIO);
  projection.pointsPerRadian = pose.isOverCamera
    ? (previewLength * CAMERA_FOCAL_LENGTH_MM * pose.zoom) / CAMERA_FRAME_LENGTH_MM
    : shortSide / (4 * Math.tan(FIELD_OF_VIEW_RAD / 4 / pose.zoom));
  projection.isPerspective = pose.isOverCamera;
  projection.centerX = projection.width / 2;
  projection.centerY = pose.centerY;
  mat3.fromQuat(projection.deviceToEnu, pose.orientation);
}

/**
 * Writes the screen position of the unit vector `direction` into `out`. Returns false, with `out`
 * far outside the view on the side of `direction`, if it is behind the viewer.
 * `projectDirection` in shaderChunks.ts is the GLSL twin.
 */
export function projectDirection(
  out: vec2,
  projection: Projection,
  direction: ReadonlyVec3,
): boolean {
  const axes = projection.deviceToEnu;
  const east = direction[0];
  const north = direction[1];
  const up = direction[2];
  const depth = -(axes[6] * east + axes[7] * north + axes[8] * up);
  const divisor = projection.isPerspective ? depth : (1 + depth) / 2;
  const scale = projection.pointsPerRadian / Math.max(divisor, MIN_PROJECTION_DIVISOR);
  out[0] = projection.centerX + scale * (axes[0] * east + axes[1] * north + axes[2] * up);
  out[1] = projection.centerY - scale * (axes[3] * east + axes[4] * north + axes[5] * up);
  return divisor > MIN_PROJECTION_DIVISOR;
}

/** Writes the East-North-Up unit vector that lands at the point (`x`, `y`) into `out`. */
export function unprojectPoint(out: vec3, projection: Projection, x: number, y: number): vec3 {
  const axes = projection.deviceToEnu;
  const right = (x - projection.centerX) / projection.pointsPerRadian;
  const up = (projection.centerY - y) / projection.pointsPerRadian;
  const radiusSquared = right * right + up * up;
  const depth = projection.isPerspective ? 1 : 1 - radiusSquared / 4;
  const length = Math.sqrt(radiusSquared + depth * depth);
  out[0] = (axes[0] * right + axes[3] * up - axes[6] * depth) / length;
  out[1] = (axes[1] * right + axes[4] * up - axes[7] * depth) / length;
  out[2] = (axes[2] * right + axes[5] * up - axes[8] * depth) / length;
  return out;
}

/** Whether the point (`x`, `y`) is inside the view widened by `margin` on every side. */
export function isPointInView(
  projection: Projection,
  x: number,
  y: number,
  margin: number,
): boolean {
  return (
    x >= -margin &&
    x <= projection.width + margin &&
    y >= -margin &&
    y <= projection.height + margin
  );
}
