import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../components/Screen';
import { NightGrid } from '../features/nights';

export function SavedNightsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen
      overline={t('you.overline')}
      title={t('nights.title')}
      isScrollable={false}
      testID="saved-nights"
    >
      <NightGrid />
    </Screen>
  );
}
