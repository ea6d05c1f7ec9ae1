import { countBy, range } from 'es-toolkit';
import { z } from 'zod';

import townData from '../../assets/catalog/towns.json';
import { findTownsByName, searchTowns } from '../../src/catalog/townSearch';
import { describeTownRegion, getTown, getTownAtIndex, type Town } from '../../src/catalog/towns';
import type { Language } from '../../src/text/language';

import { type Html, html } from './html';
import { PAGE_TEXT } from './pageText';

const MAX_QUERY_LENGTH = 100;
const MAX_ALTERNATIVE_COUNT = 4;

/** A malformed value counts as absent, so that a damaged link still shows its page. */
export const townQuerySchema = z.object({
  town: z
    .string()
    .trim()
    .transform((name) => name.slice(0, MAX_QUERY_LENGTH))
    .catch(''),
  townId: z.coerce.number().int().optional().catch(undefined),
});

export type TownQuery = z.infer<typeof townQuerySchema>;

export interface TownChoice {
  /** Undefined before a town is given, and when `typedName` matches none. */
  town: Town | undefined;
  typedName: string;
  /** The next best matches of `typedName`. */
  alternatives: Town[];
}

function buildNameKey({ name, countryCode }: Town): string {
  return `${name} ${countryCode}`;
}

/** Counted once, because a search for namesakes would add a scan of every name to each page. */
const TOWN_COUNTS_BY_NAME = countBy(range(townData.id.length).map(getTownAtIndex), buildNameKey);

/** The town and its country, with the region if the country has another town of that name. */
export function formatTownLabel(town: Town, language: Language): string {
  const hasNamesake = TOWN_COUNTS_BY_NAME[buildNameKey(town)] !== 1;
  const area = hasNamesake ? describeTownRegion(town, language) : town.countryName[language];
  return `${town.name}, ${area}`;
}

/** The form sends the label and the id of the town that it shows. An unedited label keeps that town. */
export function resolveTown(
  { town: typedName, townId }: TownQuery,
  defaultTownId: number | undefined,
  language: Language,
): TownChoice {
  const shownTownId = typedName ? townId : (townId ?? defaultTownId);
  const shownTown = shownTownId === undefined ? undefined : getTown(shownTownId);
  if (!typedName || (shownTown && typedName === formatTownLabel(shownTown, language))) {
    return { town: shownTown, typedName, alternatives: [] };
  }
  const namedTowns = findTownsByName(typedName);
  const [town, ...others] = namedTowns.length > 0 ? namedTowns : searchTowns(typedName);
  return { town, typedName, alternatives: others.slice(0, MAX_ALTERNATIVE_COUNT) };
}

export function renderTownForm({ town, typedName }: TownChoice, language: Language): Html {
  const text = PAGE_TEXT[language].town;
  const value = town ? formatTownLabel(town, language) : typedName;
  return html`<form class="town-form" action="#town" role="search">
      <svg class="pin" viewBox="0 0 24 24" aria-hidden="true">
        <path d="M12 22s6.5-8 6.5-13a6.5 6.5 0 0 0-13 0c0 5 6.5 13 6.5 13z" />
        <circle cx="12" cy="9" r="2.3" />
      </svg>
      <label for="town-name">${text.label}</label>
      <input
        id="town-name"
        name="town"
        value="${value}"
        placeholder="${text.placeholder}"
        maxlength="${MAX_QUERY_LENGTH}"
        autocomplete="address-level2"
        enterkeyhint="search"
        required
      />
      ${town && html`<input type="hidden" name="townId" value="${town.id}" />`}
      <button aria-label="${text.submit}">
        <svg viewBox="0 0 24 24" aria-hidden="true">
          <circle cx="10.5" cy="10.5" r="7" />
          <path d="m15.5 15.5 5.5 5.5" />
        </svg>
      </button>
    </form>
    ${!town && typedName && html`<p class="problem" role="alert">${text.notFound(typedName)}</p>`}`;
}

export function renderTownAlternatives({ alternatives }: TownChoice, language: Language): Html {
  if (alternatives.length === 0) return html``;
  const links = alternatives.map(
    (town) =>
      html`<a href="?townId=${town.id}#town"
        >${town.name}, ${describeTownRegion(town, language)}</a
      >`,
  );
  return html`<nav class="alternatives" aria-labelledby="alternatives-title">
    <p id="alternatives-title">${PAGE_TEXT[language].town.others}</p>
    ${links}
  </nav>`;
}
