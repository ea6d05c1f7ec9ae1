/**
 * `park`, `reserve` and `sanctuary` are certified by DarkSky International, and `preserve` by the
 * Royal Astronomical Society of Canada. An `observatory` is not necessarily open to the public.
 */
type Designation = 'park' | 'reserve' | 'sanctuary' | 'preserve' | 'observatory' | 'uncertified';

/** The position is a point inside a large area, not an entrance. */
export interface DarkSite {
  name: string;
  /** ISO 3166-1 alpha-2. */
  countryCode: string;
  latitudeDeg: number;
  longitudeDeg: number;
  designation: Designation;
}

const ROWS: [string, string, number, number, Designation][] = [
  ['!Ae!Hai Kalahari Heritage Park', 'ZA', -26.15, 20.26, 'sanctuary'],
  ['Lapalala Wilderness', 'ZA', -23.81, 28.31, 'park'],
  ['NamibRand Nature Reserve', 'NA', -25.0, 16.0, 'reserve'],
  ['AlUla', 'SA', 27.21, 37.89, 'park'],
  ['Ramon Crater', 'IL', 30.58, 34.86, 'park'],
  ['Hehuan Mountain', 'TW', 24.16, 121.29, 'park'],
  ['Huanglong', 'CN', 32.75, 103.75, 'park'],
  ['Iriomote-Ishigaki', 'JP', 24.35, 123.87, 'park'],
  ['Kozushima', 'JP', 34.21, 139.15, 'park'],
  ['Yeongyang Firefly Eco Park', 'KR', 36.83, 129.27, 'park'],
  ['Aenos', 'GR', 38.14, 20.66, 'park'],
  ['Albanyà', 'ES', 42.3, 2.71, 'park'],
  ['Alpes Azur Mercantour', 'FR', 44.14, 6.98, 'reserve'],
  ['Cévennes', 'FR', 44.23, 3.72, 'reserve'],
  ['Pic du Midi', 'FR', 42.94, 0.14, 'reserve'],
  ['Attersee-Traunsee', 'AT', 47.83, 13.55, 'park'],
  ['Gantrisch', 'CH', 46.77, 7.42, 'park'],
  ['Eifel', 'DE', 50.56, 6.4, 'park'],
  ['Rhön', 'DE', 50.56, 10.08, 'reserve'],
  ['Westhavelland', 'DE', 52.67, 12.43, 'reserve'],
  ['Bükk', 'HU', 48.06, 20.42, 'park'],
  ['Hortobágy', 'HU', 47.53, 21.13, 'park'],
  ['Zselic', 'HU', 46.23, 17.77, 'park'],
  ['Petrova Gora-Biljeg', 'HR', 45.31, 15.8, 'park'],
  ['Lauwersmeer', 'NL', 53.39, 6.21, 'park'],
  ['Møn and Nyord', 'DK', 54.99, 12.41, 'park'],
  ['Øvre Pasvik', 'NO', 69.17, 29.22, 'park'],
  ['Kerry', 'IE', 51.82, -10.0, 'reserve'],
  ['Mayo', 'IE', 54.02, -9.82, 'park'],
  ['Bannau Brycheiniog (Brecon Beacons)', 'GB', 51.88, -3.4, 'reserve'],
  ['Eryri (Snowdonia)', 'GB', 52.9, -3.86, 'reserve'],
  ['Exmoor', 'GB', 51.13, -3.65, 'reserve'],
  ['Galloway Forest', 'GB', 55.09, -4.43, 'park'],
  ['Northumberland and Kielder', 'GB', 55.28, -2.28, 'park'],
  ["Moore's Reserve (South Downs)", 'GB', 50.93, -0.71, 'reserve'],
  ['Mont-Mégantic', 'CA', 45.46, -71.16, 'reserve'],
  ['Waterton-Glacier', 'CA', 49.06, -113.9, 'park'],
  ['Jasper', 'CA', 52.87, -118.08, 'preserve'],
  ['Kejimkujik', 'CA', 44.44, -65.21, 'preserve'],
  ['Wood Buffalo', 'CA', 59.44, -112.88, 'preserve'],
  ['Big Bend', 'US', 29.25, -103.25, 'park'],
  ['Boundary Waters', 'US', 47.91, -91.26, 'sanctuary'],
  ['Bryce Canyon', 'US', 37.61, -112.18, 'park'],
  ['Central Idaho', 'US', 43.96, -114.91, 'reserve'],
  ['Chaco Culture', 'US', 36.06, -107.96, 'park'],
  ['Cherry Springs', 'US', 41.66, -77.82, 'park'],
  ['Cosmic Campground', 'US', 33.48, -108.92, 'sanctuary'],
  ['Death Valley', 'US', 36.24, -116.83, 'park'],
  ['Grand Canyon', 'US', 36.1, -112.09, 'park'],
  ['Great Basin', 'US', 38.94, -114.26, 'park'],
  ['Headlands', 'US', 45.78, -84.78, 'park'],
  ['Joshua Tree', 'US', 33.87, -115.79, 'park'],
  ['Katahdin Woods and Waters', 'US', 45.84, -68.75, 'sanctuary'],
  ['Kissimmee Prairie', 'US', 27.56, -81.02, 'park'],
  ['Natural Bridges', 'US', 37.6, -110.01, 'park'],
  ['Oregon Outback', 'US', 42.19, -120.35, 'sanctuary'],
  ['Gabriela Mistral (Elqui Valley)', 'CL', -30.17, -70.81, 'sanctuary'],
  ['Desengano', 'BR', -21.91, -41.94, 'park'],
  ['Arkaroola', 'AU', -30.29, 139.33, 'sanctuary'],
  ['River Murray', 'AU', -34.62, 139.48, 'reserve'],
  ['The Jump-Up', 'AU', -22.48, 143.18, 'sanctuary'],
  ['Warrumbungle', 'AU', -31.28, 149.03, 'park'],
  ['Aoraki Mackenzie', 'NZ', -44.0, 170.46, 'reserve'],
  ['Aotea / Great Barrier Island', 'NZ', -36.21, 175.42, 'sanctuary'],
  ['Stewart Island / Rakiura', 'NZ', -47.0, 167.84, 'sanctuary'],
  ['Wairarapa', 'NZ', -41.46, 175.32, 'reserve'],
  ['Niue', 'NU', -19.07, -169.93, 'sanctuary'],
  ['Pitcairn Islands', 'PN', -25.07, -130.1, 'sanctuary'],
  ['Saklıkent', 'TR', 36.82, 30.34, 'observatory'],
  ['Karakaya', 'TR', 39.78, 41.23, 'observatory'],
  ['Topuklu Yaylası', 'TR', 37.2, 28.85, 'uncertified'],
  ['Melikler Yaylası', 'TR', 37.7, 31.29, 'uncertified'],
  ['Aladağlar', 'TR', 37.84, 35.15, 'uncertified'],
  ['Nemrut Krater Gölü', 'TR', 38.64, 42.25, 'uncertified'],
  ['Salda Gölü', 'TR', 37.53, 29.65, 'uncertified'],
  ['Meke Gölü', 'TR', 37.69, 33.64, 'uncertified'],
  ['Tuz Gölü', 'TR', 38.93, 33.44, 'uncertified'],
];

export const DARK_SITES: readonly DarkSite[] = ROWS.map(
  ([name, countryCode, latitudeDeg, longitudeDeg, designation]) => ({
    name,
    countryCode,
    latitudeDeg,
    longitudeDeg,
    designation,
  }),
);

export function getDarkSite(name: string): DarkSite {
  const site = DARK_SITES.find((candidate) => candidate.name === name);
  if (!site) throw new RangeError(`No dark site has the name "${name}".`);
  return site;
}
