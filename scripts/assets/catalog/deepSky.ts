import { Constellation } from 'astronomy-engine';

import { readCelestialFeatures, toRightAscensionDeg, writeCatalogFile } from './files';

/** Source type codes to `DeepSkyType`. */
const TYPES: Record<string, string> = {
  s: 'spiralGalaxy',
  s0: 'lenticularGalaxy',
  e: 'ellipticalGalaxy',
  i: 'irregularGalaxy',
  sd: 'irregularGalaxy',
  gc: 'globularCluster',
  oc: 'openCluster',
  sfr: 'nebula',
  en: 'nebula',
  rn: 'nebula',
  bn: 'nebula',
  dn: 'nebula',
  pn: 'planetaryNebula',
  snr: 'supernovaRemnant',
};
const TYPE_CORRECTIONS: Record<string, string> = {
  M24: 'starCloud',
  M40: 'starGroup',
  M73: 'starGroup',
  M82: 'starburstGalaxy',
  M85: 'lenticularGalaxy',
  M102: 'lenticularGalaxy',
  Cr399: 'starGroup',
  NGC2736: 'supernovaRemnant',
  NGC3293: 'openCluster',
  NGC3370: 'spiralGalaxy',
};

/** Ids in `dsos.bright.json` to our codes. */
const EXTRA_CODES: Record<string, string> = {
  'PGC 17223': 'LMC',
  'NGC 292': 'SMC',
  'NGC 5139': 'NGC5139',
  'NGC 104': 'NGC104',
  'NGC 869': 'NGC869',
  'NGC 3372': 'NGC3372',
  'NGC 3532': 'NGC3532',
  'IC 2602': 'IC2602',
  'C 41': 'Mel25',
  'Cr 39': 'Mel20',
  'Cr 256': 'Mel111',
  'Cr 399': 'Cr399',
};

/** Ids in `dsos.20.json` of fainter objects that the sky view or the gallery shows in photographs. */
// prettier-ignore
const PHOTOGRAPHED_IDS = [
  'NGC 253', 'NGC 1499', 'NGC 2264', 'NGC 4755', 'NGC 5128', 'NGC 6231', 'NGC 6752', 'NGC 6960',
  'NGC 7293', 'IC 1396', 'IC 2944', 'B 33', 'NGC 300', 'NGC 908', 'NGC 1313', 'NGC 2736', 'NGC 3293',
  'NGC 3370', 'NGC 3603', 'NGC 3621', 'NGC 4945', 'NGC 6769',
];

/** Where the source describes only a part of the object, or has a placeholder or photographic magnitude. */
const CORRECTIONS: Record<string, object> = {
  NGC6960: { rightAscensionDeg: 312.75, declinationDeg: 30.7 },
  NGC1499: { magnitude: 6 },
  NGC2736: { magnitude: 12 },
  M17: { magnitude: 6 },
  M76: { magnitude: 10.1 },
  M97: { magnitude: 9.9 },
  M40: { majorAxisArcmin: 0.8, minorAxisArcmin: 0.8 },
  M73: { majorAxisArcmin: 2.8, minorAxisArcmin: 2.8 },
  IC1396: { majorAxisArcmin: 170, minorAxisArcmin: 140 },
  // A dark cloud has no magnitude; this is that of IC 434, the glow behind it.
  B33: { magnitude: 7.3, otherDesignation: 'IC 434' },
  NGC869: { rightAscensionDeg: 35.17, declinationDeg: 57.14, majorAxisArcmin: 60 },
  LMC: { majorAxisArcmin: 645, minorAxisArcmin: 550 },
};

const NAMES: Record<string, [english: string, turkish: string]> = {
  M1: ['Crab Nebula', 'Yengeç Bulutsusu'],
  M6: ['Butterfly Cluster', 'Kelebek Kümesi'],
  M7: ['Ptolemy’s Cluster', 'Batlamyus Kümesi'],
  M8: ['Lagoon Nebula', 'Deniz Kulağı Bulutsusu'],
  M11: ['Wild Duck Cluster', 'Yaban Ördeği Kümesi'],
  M13: ['Hercules Cluster', 'Herkül Kümesi'],
  M16: ['Eagle Nebula', 'Kartal Bulutsusu'],
  M17: ['Omega Nebula', 'Omega Bulutsusu'],
  M20: ['Trifid Nebula', 'Üç Boğumlu Bulutsu'],
  M24: ['Sagittarius Star Cloud', 'Yay Yıldız Bulutu'],
  M27: ['Dumbbell Nebula', 'Halter Bulutsusu'],
  M31: ['Andromeda Galaxy', 'Andromeda Gökadası'],
  M33: ['Triangulum Galaxy', 'Üçgen Gökadası'],
  M42: ['Orion Nebula', 'Avcı Bulutsusu'],
  M44: ['Beehive Cluster', 'Arıkovanı Kümesi'],
  M45: ['Pleiades', 'Ülker'],
  M51: ['Whirlpool Galaxy', 'Girdap Gökadası'],
  M57: ['Ring Nebula', 'Halka Bulutsusu'],
  M63: ['Sunflower Galaxy', 'Ayçiçeği Gökadası'],
  M64: ['Black Eye Galaxy', 'Karagöz Gökadası'],
  M76: ['Little Dumbbell Nebula', 'Küçük Halter Bulutsusu'],
  M81: ['Bode’s Galaxy', 'Bode Gökadası'],
  M82: ['Cigar Galaxy', 'Puro Gökadası'],
  M83: ['Southern Pinwheel Galaxy', 'Güney Fırıldak Gökadası'],
  M97: ['Owl Nebula', 'Baykuş Bulutsusu'],
  M101: ['Pinwheel Galaxy', 'Fırıldak Gökadası'],
  M104: ['Sombrero Galaxy', 'Sombrero Gökadası'],
  LMC: ['Large Magellanic Cloud', 'Büyük Macellan Bulutu'],
  SMC: ['Small Magellanic Cloud', 'Küçük Macellan Bulutu'],
  NGC5139: ['Omega Centauri', 'Omega Centauri'],
  NGC104: ['47 Tucanae', '47 Tucanae'],
  NGC869: ['Double Cluster', 'Çift Küme'],
  NGC3372: ['Carina Nebula', 'Karina Bulutsusu'],
  NGC3532: ['Wishing Well Cluster', 'Dilek Kuyusu Kümesi'],
  IC2602: ['Southern Pleiades', 'Güney Ülkeri'],
  Mel25: ['Hyades', 'Hyades'],
  Mel20: ['Alpha Persei Cluster', 'Alfa Persei Kümesi'],
  Mel111: ['Coma Star Cluster', 'Berenis’in Saçı Kümesi'],
  NGC253: ['Sculptor Galaxy', 'Heykeltıraş Gökadası'],
  NGC1499: ['California Nebula', 'Kaliforniya Bulutsusu'],
  NGC2264: ['Christmas Tree Cluster', 'Noel Ağacı Kümesi'],
  NGC4755: ['Jewel Box', 'Mücevher Kutusu'],
  NGC5128: ['Centaurus A', 'Erboğa A'],
  NGC6960: ['Veil Nebula', 'Peçe Bulutsusu'],
  NGC7293: ['Helix Nebula', 'Helis Bulutsusu'],
  IC2944: ['Running Chicken Nebula', 'Koşan Tavuk Bulutsusu'],
  B33: ['Horsehead Nebula', 'Atbaşı Bulutsusu'],
  NGC2736: ['Pencil Nebula', 'Kalem Bulutsusu'],
  Cr399: ['Coathanger', 'Elbise Askısı'],
};

/** Rounded literature values. Chance alignments (M40, M73, Cr 399) have no distance. */
// prettier-ignore
const DISTANCES_LY: Record<string, number> = {
  M1: 6500, M2: 38_000, M3: 34_000, M4: 7200, M5: 24_500, M6: 1600, M7: 980, M8: 4100, M9: 26_000,
  M10: 14_000, M11: 6200, M12: 16_000, M13: 25_000, M14: 30_000, M15: 34_000, M16: 7000, M17: 5500,
  M18: 4900, M19: 28_000, M20: 5200, M21: 4200, M22: 9800, M23: 2100, M24: 10_000, M25: 2000,
  M26: 5000, M27: 1300, M28: 18_000, M29: 5000, M30: 27_000, M31: 2.48e6, M32: 2.5e6, M33: 2.72e6,
  M34: 1500, M35: 2800, M36: 4100, M37: 4500, M38: 3500, M39: 1000, M41: 2300, M42: 1340,
  M43: 1340, M44: 577, M45: 444, M46: 5400, M47: 1600, M48: 2500, M49: 56e6, M50: 3000, M51: 23e6,
  M52: 5000, M53: 58_000, M54: 87_000, M55: 17_500, M56: 33_000, M57: 2600, M58: 62e6, M59: 50e6,
  M60: 55e6, M61: 52e6, M62: 22_000, M63: 29e6, M64: 17e6, M65: 35e6, M66: 35e6, M67: 2700,
  M68: 33_000, M69: 29_000, M70: 29_000, M71: 13_000, M72: 55_000, M74: 32e6, M75: 67_000,
  M76: 3400, M77: 47e6, M78: 1400, M79: 42_000, M80: 33_000, M81: 11.8e6, M82: 12e6, M83: 15e6,
  M84: 60e6, M85: 60e6, M86: 52e6, M87: 54e6, M88: 50e6, M89: 50e6, M90: 59e6, M91: 63e6,
  M92: 27_000, M93: 3400, M94: 16e6, M95: 33e6, M96: 33e6, M97: 2000, M98: 44e6, M99: 50e6,
  M100: 55e6, M101: 21e6, M102: 50e6, M103: 8500, M104: 29e6, M105: 34e6, M106: 24e6,
  M107: 21_000, M108: 45e6, M109: 60e6, M110: 2.7e6, LMC: 163_000, SMC: 200_000, NGC5139: 15_800,
  NGC104: 15_000, NGC869: 7500, NGC3372: 7500, NGC3532: 1500, IC2602: 490, Mel25: 153, Mel20: 570,
  Mel111: 280, NGC253: 11e6, NGC1499: 1500, NGC2264: 2400, NGC4755: 6400, NGC5128: 12e6,
  NGC6231: 5600, NGC6752: 13_000, NGC6960: 2400, NGC7293: 650, IC1396: 2400, IC2944: 6500,
  B33: 1400, NGC300: 6e6, NGC908: 65e6, NGC1313: 15e6, NGC2736: 800, NGC3293: 8000, NGC3370: 98e6,
  NGC3603: 20_000, NGC3621: 22e6, NGC4945: 13e6, NGC6769: 190e6,
};

type Properties = Record<'desig' | 'type' | 'mag' | 'dim', string>;

export function buildDeepSkyObjects(): void {
  const features = [
    ...readCelestialFeatures<Properties>('messier.json'),
    ...readCelestialFeatures<Properties>('dsos.bright.json').filter(({ id }) => id in EXTRA_CODES),
    ...readCelestialFeatures<Properties>('dsos.20.json').filter(({ id }) =>
      PHOTOGRAPHED_IDS.includes(String(id)),
    ),
  ];
  const objects = features.map(({ id, properties, geometry }) => {
    const code = EXTRA_CODES[id] ?? String(id).replace(' ', '');
    const designation = code.replace(/^([A-Za-z]{2,})(\d)/, '$1 $2');
    const [en, tr] = NAMES[code] ?? [designation, designation];
    const [longitudeDeg, declinationDeg] = geometry.coordinates;
    const rightAscensionDeg = toRightAscensionDeg(longitudeDeg);
    const axesArcmin = properties.dim.split('x').map(Number);
    const type = TYPE_CORRECTIONS[code] ?? TYPES[properties.type];
    if (!type) throw new Error(`${code} has the unknown type "${properties.type}".`);
    return {
      code,
      name: { en, tr },
      hasProperName: code in NAMES,
      designation,
      otherDesignation: /^(NGC|IC) \d+$/.exec(properties.desig)?.[0] ?? '',
      type,
      rightAscensionDeg,
      declinationDeg,
      constellationCode: Constellation(rightAscensionDeg / 15, declinationDeg).symbol,
      magnitude: Number(properties.mag),
      majorAxisArcmin: Math.max(...axesArcmin),
      minorAxisArcmin: Math.min(...axesArcmin),
      distanceLy: DISTANCES_LY[code],
      ...CORRECTIONS[code],
    };
  });
  writeCatalogFile('deepSky.json', objects);
}
