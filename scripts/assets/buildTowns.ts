import { writeCatalogFile } from './catalog/files';
import { readTowns } from './catalog/towns';

const towns = readTowns();
const timeZones = [...new Set(towns.map((town) => town.timeZone))];
const countryCodes = [...new Set(towns.map((town) => town.countryCode))].sort();
const englishNames = new Intl.DisplayNames('en', { type: 'region' });
const turkishNames = new Intl.DisplayNames('tr', { type: 'region' });

const rows = towns.map((town) =>
  [
    town.name,
    town.region,
    town.countryCode,
    timeZones.indexOf(town.timeZone),
    town.elevationM,
  ].join('\t'),
);

const rowOffsets = [0];
for (const row of rows) rowOffsets.push((rowOffsets.at(-1) ?? 0) + row.length);

writeCatalogFile('towns.json', {
  id: towns.map((town) => town.id),
  latitudeMillideg: towns.map((town) => Math.round(town.latitudeDeg * 1000)),
  longitudeMillideg: towns.map((town) => Math.round(town.longitudeDeg * 1000)),
  population: towns.map((town) => town.population),
  rowOffsets,
  rows: rows.join(''),
  timeZones,
  countries: Object.fromEntries(
    countryCodes.map((code) => [code, { en: englishNames.of(code), tr: turkishNames.of(code) }]),
  ),
});
