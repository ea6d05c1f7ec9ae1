import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { PersonEditor, StoredPersonEditor } from '../features/people';

export function PersonEditorScreen({
  route: { params },
}: StaticScreenProps<{ personId: string } | undefined>): ReactElement {
  return params ? <StoredPersonEditor personId={params.personId} /> : <PersonEditor />;
}
