import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../components/Screen';
import { AlertSettings } from '../features/alerts';

export function AlertsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen overline={t('alerts.overline')} title={t('alerts.title')} testID="alerts-screen">
      <AlertSettings />
    </Screen>
  );
}
