// The layout of the surface textures, shared by the asset script and the disc shader.

/**
 * The Moon's near side in the Lambert azimuthal equal-area projection, north up, as 2 × 2 tiles.
 * `reachDeg` from the mean sub-Earth point covers everything that libration and parallax reveal.
 */
export const MOON_MAP = { sizePx: 1536, tileSizePx: 768, reachDeg: 104 } as const;

/** Full-width bands stacked from the top, so that longitude wraps with the texture. */
export const PLANET_ATLAS = { widthPx: 1024, heightPx: 2048, tileSizePx: 1024 } as const;

/** Planet bands are equirectangular; ring bands run outward from left to right. */
export const PLANET_ATLAS_BANDS = {
  jupiter: { topPx: 0, heightPx: 512 },
  mars: { topPx: 512, heightPx: 512 },
  mercury: { topPx: 1024, heightPx: 256 },
  venus: { topPx: 1280, heightPx: 256 },
  saturn: { topPx: 1536, heightPx: 256 },
  uranus: { topPx: 1792, heightPx: 64 },
  neptune: { topPx: 1856, heightPx: 64 },
  ringColor: { topPx: 1920, heightPx: 64 },
  ringOpacity: { topPx: 1984, heightPx: 64 },
} as const;

/** The radii that the ring bands span; both ends are transparent. */
export const RING_STRIP = { innerRadiusKm: 70_000, outerRadiusKm: 141_000 } as const;
