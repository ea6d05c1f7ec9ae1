import type { StaticScreenProps } from '@react-navigation/native';
import { type ReactElement, useEffect } from 'react';

import { SkyView } from '../features/sky';
import { startGuidance } from '../state/skyStore';

type SkyScreenProps = StaticScreenProps<{ guideTargetId?: string } | undefined>;

export function SkyScreen({ route: { params } }: SkyScreenProps): ReactElement {
  // A tapped alert names its object in the link.
  useEffect(() => {
    if (params?.guideTargetId) startGuidance(params.guideTargetId);
  }, [params]);
  return <SkyView />;
}
