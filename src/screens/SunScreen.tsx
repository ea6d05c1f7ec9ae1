import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../components/Screen';
import { RecentSun } from '../features/live';

export function SunScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen overline={t('live.sun.overline')} title={t('live.sun.title')} testID="sun-screen">
      <RecentSun />
    </Screen>
  );
}
