import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import {
  NightPosterComposer,
  ObjectPosterComposer,
  StoredPosterComposer,
} from '../features/poster';

type PosterSource =
  { objectId: string; timeMs: number } | { nightId: string } | { posterId: string };

export function PosterComposerScreen({
  route: { params },
}: StaticScreenProps<PosterSource>): ReactElement {
  if ('nightId' in params) return <NightPosterComposer {...params} />;
  if ('posterId' in params) return <StoredPosterComposer {...params} />;
  return <ObjectPosterComposer {...params} />;
}
