import type { StaticScreenProps } from '@react-navigation/native';
import { type ReactElement, useEffect } from 'react';

import { getSkyObject } from '../catalog/objects';
import { SkyView } from '../features/sky';
import { setTimeTravel, startGuidance } from '../state/skyStore';

type SkyScreenProps = StaticScreenProps<{ guideTargetId?: string } | undefined>;

export function SkyScreen({ route: { params } }: SkyScreenProps): ReactElement {
  // A tapped alert names its object in the link.
  useEffect(() => {
    if (!params?.guideTargetId || !getSkyObject(params.guideTargetId)) return;
    setTimeTravel(null);
    startGuidance(params.guideTargetId);
  }, [params]);
  return <SkyView />;
}
