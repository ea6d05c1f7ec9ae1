import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../components/Screen';
import { DarkSkyFinder } from '../features/dark-sky';
import { useSite } from '../state/siteStore';

export function DarkSkyScreen(): ReactElement {
  const { t } = useTranslation();
  const { townName } = useSite();
  return (
    <Screen
      overline={t('darkSky.startingFrom', { town: townName })}
      title={t('darkSky.title')}
      testID="dark-sky"
    >
      <DarkSkyFinder />
    </Screen>
  );
}
