import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ReportView } from '../features/meteors';

export function MeteorReportScreen({
  route: { params },
}: StaticScreenProps<{ sessionId: string }>): ReactElement {
  return <ReportView sessionId={params.sessionId} />;
}
