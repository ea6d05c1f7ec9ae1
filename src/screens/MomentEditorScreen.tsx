import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { MomentEditor } from '../features/moments';

export function MomentEditorScreen({
  route: { params },
}: StaticScreenProps<{ personId: string }>): ReactElement {
  return <MomentEditor personId={params.personId} />;
}
