/** Visible photons per second and square centimetre from a star of magnitude 0. */
const ZERO_MAGNITUDE_PHOTON_FLUX = 1e6;

/** A dark-adapted pupil, 7 mm across. */
export const PUPIL_AREA_CM2 = Math.PI * 0.35 ** 2;

export function computePhotonsPerSecond(magnitude: number): number {
  return 10 ** (-0.4 * magnitude) * ZERO_MAGNITUDE_PHOTON_FLUX * PUPIL_AREA_CM2;
}
