// Reads the output of buildSkyCatalog.ts, so it runs after that script.
import { createKeyIndex } from '../../src/catalog/keyIndex';

import { writeCatalogFile } from './catalog/files';
import { listObjectEntries } from './catalog/objectNames';
import { listTownAliases, readTowns } from './catalog/towns';

const objectEntries = listObjectEntries();
writeCatalogFile('objectSearch.json', {
  entries: objectEntries.map(({ object }) =>
    object.kind === 'star' ? (object.starIndex ?? object.id) : object.id,
  ),
  index: createKeyIndex(objectEntries.map(({ names }) => names)),
});

const towns = readTowns();
const aliasEntries = towns
  .map((town, townIndex) => ({ townIndex, aliases: listTownAliases(town) }))
  .filter(({ aliases }) => aliases.length > 0);
writeCatalogFile('townSearch.json', {
  names: createKeyIndex(towns.map(({ name }) => listNameVariants(name))),
  aliases: createKeyIndex(aliasEntries.map(({ aliases }) => aliases)),
  aliasTownIndexes: aliasEntries.map(({ townIndex }) => townIndex),
});

/** The name, and its other spelling when it starts with "Saint" or "St". */
function listNameVariants(name: string): string[] {
  return [name, name.replace(/^Saint\b/, 'St'), name.replace(/^St\b/, 'Saint')];
}
