import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../components/Screen';
import { SettingsGroups } from '../features/settings';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen overline={t('you.overline')} title={t('settings.title')} testID="settings-screen">
      <SettingsGroups />
    </Screen>
  );
}
