import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Screen } from '../components/Screen';

export function PosterComposerScreen(
  _props: StaticScreenProps<
    { objectId: string; timeMs: number } | { nightId: string } | { posterId: string }
  >,
): ReactElement {
  return <Screen title="PosterComposer">{null}</Screen>;
}
