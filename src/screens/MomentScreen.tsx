import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { MomentView } from '../features/moments';

export function MomentScreen({
  route: { params },
}: StaticScreenProps<{ momentId: string }>): ReactElement {
  return <MomentView momentId={params.momentId} />;
}
