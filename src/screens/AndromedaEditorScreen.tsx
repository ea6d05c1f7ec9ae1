import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { MessageEditor } from '../features/andromeda';
import type { AndromedaMessage } from '../storage/schema/andromedaMessages';

export function AndromedaEditorScreen({
  route,
}: StaticScreenProps<{ message: AndromedaMessage } | undefined>): ReactElement {
  return <MessageEditor message={route.params?.message} />;
}
