import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { MomentInvitation } from '../features/moments';

export function MomentInvitationScreen({
  route: { params },
}: StaticScreenProps<{ remoteId: string }>): ReactElement {
  return <MomentInvitation key={params.remoteId} remoteId={params.remoteId} />;
}
