import { z } from 'zod';

import { findTownsByName, searchTowns } from '../../src/catalog/townSearch';
import { describeTownRegion, getTown, type Town } from '../../src/catalog/towns';
import type { Language } from '../../src/text/language';

import { type Html, html } from './html';
import { PAGE_TEXT } from './pageText';

const MAX_QUERY_LENGTH = 100;
const MAX_NAMESAKE_COUNT = 4;

/** A malformed value counts as absent, so that a mangled link still shows its page. */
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
  /** Other towns with the chosen town's name. */
  namesakes: Town[];
}

export function resolveTown(
  { town: typedName, townId }: TownQuery,
  defaultTownId: number | undefined,
): TownChoice {
  if (!typedName) {
    const chosenId = townId ?? defaultTownId;
    return {
      town: chosenId === undefined ? undefined : getTown(chosenId),
      typedName,
      namesakes: [],
    };
  }
  const namedTowns = findTownsByName(typedName);
  const [town, ...others] = namedTowns.length > 0 ? namedTowns : searchTowns(typedName);
  return {
    town,
    typedName,
    namesakes: others.filter(({ name }) => name === town?.name).slice(0, MAX_NAMESAKE_COUNT),
  };
}

export function renderTownForm(
  { town, typedName, namesakes }: TownChoice,
  language: Language,
): Html {
  const text = PAGE_TEXT[language].town;
  const value = town ? `${town.name}, ${town.countryName[language]}` : typedName;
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
      <button aria-label="${text.submit}">
        <svg viewBox="0 0 24 24" aria-hidden="true">
          <circle cx="10.5" cy="10.5" r="7" />
          <path d="m15.5 15.5 5.5 5.5" />
        </svg>
      </button>
    </form>
    ${!town && typedName && html`<p class="problem" role="alert">${text.notFound(typedName)}</p>`}
    ${
      namesakes.length > 0 &&
      html`<p class="namesakes">
        ${text.others}
        ${namesakes.map((namesake) => html`<a href="?townId=${namesake.id}#town">${namesake.name}, ${describeTownRegion(namesake, language)}</a>`)}
      </p>`
    }`;
}
