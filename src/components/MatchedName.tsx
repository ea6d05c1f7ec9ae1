import type { ReactElement } from 'react';

import { measureMatchingPrefix } from '../text/searchKey';

import { AppText } from './AppText';

/** The name of a search result, with the part that `queryKey` matches in the accent colour. */
export function MatchedName({ name, queryKey }: { name: string; queryKey: string }): ReactElement {
  const prefixLength = measureMatchingPrefix(name, queryKey);
  return (
    <AppText variant="rowTitle">
      <AppText variant="rowTitle" color="accent">
        {name.slice(0, prefixLength)}
      </AppText>
      {name.slice(prefixLength)}
    </AppText>
  );
}
