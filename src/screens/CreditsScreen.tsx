import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../components/Screen';
import { CreditList } from '../features/credits';

export function CreditsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen
      overline={t('settings.title')}
      title={t('settings.credits.title')}
      testID="credits-screen"
    >
      <CreditList />
    </Screen>
  );
}
