import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { NightEditor, StoredNightEditor } from '../features/nights';

export function NightEditorScreen({
  route: { params },
}: StaticScreenProps<{ nightId: string } | undefined>): ReactElement {
  return params ? <StoredNightEditor nightId={params.nightId} /> : <NightEditor />;
}
