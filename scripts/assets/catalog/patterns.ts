import { geoCentroid, geoDistance } from 'd3-geo';

import {
  type CelestialPoint,
  normalizeName,
  readCelestialFeatures,
  toRightAscensionDeg,
  writeCatalogFile,
} from './files';
import { readStars } from './stars';

const VERTEX_TOLERANCE_RAD = (0.05 * Math.PI) / 180;

type ConstellationProperties = Record<'name' | 'gen' | 'en' | 'tr' | 'rank', string>;

const CONSTELLATION_CORRECTIONS: Record<string, Partial<ConstellationProperties>> = {
  Aqr: { en: 'Water Bearer' },
  Cae: { en: 'Chisel' },
  Cap: { en: 'Sea Goat' },
  And: { en: 'Princess' },
  Cas: { en: 'Queen', tr: 'Kraliçe' },
  Cep: { en: 'King' },
  Cir: { en: 'Drawing Compass' },
  CrA: { name: 'Corona Australis', gen: 'Coronae Australis' },
  Cru: { en: 'Southern Cross', gen: 'Crucis', tr: 'Güneyhaçı' },
  Dor: { en: 'Dolphinfish' },
  Equ: { en: 'Little Horse' },
  Eri: { en: 'River' },
  Her: { en: 'Strongman' },
  Hya: { en: 'Water Snake' },
  Hyi: { en: 'Lesser Water Snake', tr: 'Küçük Suyılanı' },
  Lib: { en: 'Scales' },
  Men: { en: 'Table Mountain' },
  Nor: { en: 'Set Square' },
  Oph: { en: 'Serpent Bearer' },
  Ori: { en: 'Hunter' },
  Peg: { en: 'Winged Horse' },
  Per: { en: 'Hero' },
  Pic: { en: 'Easel' },
  Psc: { tr: 'Balıklar' },
  Pup: { en: 'Stern' },
  Pyx: { tr: 'Pusula' },
  Ret: { en: 'Reticle' },
  Scl: { tr: 'Heykeltıraş' },
  Ser: { name: 'Serpens' },
  UMa: { en: 'Great Bear' },
  UMi: { en: 'Little Bear' },
  Vir: { en: 'Maiden' },
};

const ASTERISM_NAMES = {
  BigDipper: { en: 'Big Dipper', tr: 'Büyük Kepçe' },
  LittleDipper: { en: 'Little Dipper', tr: 'Küçük Kepçe' },
  Belt: { en: 'Orion’s Belt', tr: 'Avcı’nın Kemeri' },
  SummerTriangle: { en: 'Summer Triangle', tr: 'Yaz Üçgeni' },
  WinterTriangle: { en: 'Winter Triangle', tr: 'Kış Üçgeni' },
  WinterHexagon: { en: 'Winter Hexagon', tr: 'Kış Altıgeni' },
  PegasusSquare: { en: 'Great Square of Pegasus', tr: 'Büyük Kare' },
  NorthernCross: { en: 'Northern Cross', tr: 'Kuzey Haçı' },
  Teapot: { en: 'Teapot', tr: 'Çaydanlık' },
  TheSickle: { en: 'Sickle', tr: 'Orak' },
  Keystone: { en: 'Keystone', tr: 'Kilit Taşı' },
  FalseCross: { en: 'False Cross', tr: 'Yalancı Haç' },
};

const stars = readStars();

/** The brightest star at a line vertex, so that a close pair resolves to its primary. */
function findStarIndex(vertex: CelestialPoint): number {
  const starIndex = stars.findIndex(
    (star) =>
      geoDistance(vertex, [star.rightAscensionDeg, star.declinationDeg]) < VERTEX_TOLERANCE_RAD,
  );
  if (starIndex < 0) throw new Error(`No star at line vertex ${vertex.join(', ')}.`);
  return starIndex;
}

function listSegments(polylines: CelestialPoint[][]): number[] {
  return polylines.flatMap((polyline) => {
    const starIndexes = polyline.map(findStarIndex);
    return starIndexes.slice(1).flatMap((_, index) => starIndexes.slice(index, index + 2));
  });
}

function toPosition([longitudeDeg, declinationDeg]: CelestialPoint) {
  return {
    rightAscensionDeg: toRightAscensionDeg(longitudeDeg),
    declinationDeg: Number(declinationDeg.toFixed(4)),
  };
}

export function buildConstellations(): void {
  const lineFeatures = readCelestialFeatures<unknown, CelestialPoint[][]>(
    'constellations.lines.json',
  );
  const constellations = readCelestialFeatures<ConstellationProperties>('constellations.json')
    // Serpens is listed once for each of its two parts.
    .filter(({ id }, index, features) => features[index - 1]?.id !== id)
    .map(({ id, properties, geometry }) => {
      const { name, gen, en, tr, rank } = { ...properties, ...CONSTELLATION_CORRECTIONS[id] };
      const parts = lineFeatures
        .filter((feature) => feature.id === id)
        .map((feature) => feature.geometry.coordinates);
      const center = geoCentroid({ type: 'MultiLineString', coordinates: parts[0] ?? [] });
      return {
        code: id,
        name: { en: normalizeName(name), tr: normalizeName(tr) },
        meaning: normalizeName(en),
        genitive: normalizeName(gen),
        rank: Number(rank),
        ...toPosition(center),
        labelPosition: toPosition(geometry.coordinates),
        segmentStarIndexes: listSegments(parts.flat()),
      };
    });
  writeCatalogFile('constellations.json', constellations);
}

export function buildAsterisms(): void {
  const features = readCelestialFeatures<unknown, CelestialPoint[][]>('asterisms.json');
  const asterisms = Object.entries(ASTERISM_NAMES).map(([code, name]) => {
    const polylines = features.find(({ id }) => id === code)?.geometry.coordinates ?? [];
    return {
      code,
      name,
      ...toPosition(geoCentroid({ type: 'MultiLineString', coordinates: polylines })),
      segmentStarIndexes: listSegments(polylines),
    };
  });
  writeCatalogFile('asterisms.json', asterisms);
}
