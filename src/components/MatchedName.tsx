import type { ReactElement } from 'react';
import { Text } from 'react-native';

import { measureMatchingPrefix } from '../text/searchKey';
import { useTheme } from '../theme';

import { AppText } from './AppText';

/** The name of a search result, with the part that `queryKey` matches in the accent colour. */
export function MatchedName({ name, queryKey }: { name: string; queryKey: string }): ReactElement {
  const { colors } = useTheme();
  const prefixLength = measureMatchingPrefix(name, queryKey);
  return (
    <AppText variant="rowTitle">
      <Text style={{ color: colors.accent }}>{name.slice(0, prefixLength)}</Text>
      {name.slice(prefixLength)}
    </AppText>
  );
}
