import { useMemo, useState } from 'react';

import { searchTowns } from '../../catalog/townSearch';
import { getTown, listTownsInTimeZone, type Town } from '../../catalog/towns';
import { useServices } from '../../state/servicesContext';
import { useSiteStore } from '../../state/siteStore';

const MAX_SUGGESTION_COUNT = 12;

interface TownChoice {
  query: string;
  setQuery: (query: string) => void;
  /** The matches of the query, or suggestions while it is blank. */
  towns: readonly Town[];
  selectedTown: Town | undefined;
  selectTown: (town: Town) => void;
}

/** `initialTownId` first, then the largest towns of `timeZone`. */
function listSuggestedTowns(initialTownId: number | undefined, timeZone: string): Town[] {
  const initialTown = initialTownId === undefined ? undefined : getTown(initialTownId);
  const otherTowns = listTownsInTimeZone(timeZone).filter(({ id }) => id !== initialTownId);
  return [...(initialTown ? [initialTown] : []), ...otherTowns].slice(0, MAX_SUGGESTION_COUNT);
}

/** The best match of a typed name starts selected. A suggestion never does: it is only a guess. */
export function useTownChoice(initialTownId: number | undefined): TownChoice {
  const { system } = useServices();
  const timeZone = useSiteStore((state) => state.site?.timeZone) ?? system.getTimeZone() ?? '';
  const [query, setQuery] = useState('');
  const [tappedTown, setTappedTown] = useState<Town>();
  const isBlank = query.trim() === '';
  const towns = useMemo(
    () => (isBlank ? listSuggestedTowns(initialTownId, timeZone) : searchTowns(query, timeZone)),
    [isBlank, query, initialTownId, timeZone],
  );

  return {
    query,
    setQuery(nextQuery) {
      setQuery(nextQuery);
      setTappedTown(undefined);
    },
    towns,
    selectedTown: tappedTown ?? (isBlank ? towns.find(({ id }) => id === initialTownId) : towns[0]),
    selectTown: setTappedTown,
  };
}
