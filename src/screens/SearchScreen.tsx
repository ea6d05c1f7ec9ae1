import { type ReactElement, useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../components/Screen';
import { useOpenSky } from '../components/useOpenSky';
import { SkySearch } from '../features/search';
import { startGuidance } from '../state/skyStore';

export function SearchScreen(): ReactElement {
  const { t } = useTranslation();
  const openSky = useOpenSky();
  const guideToObject = useCallback(
    (objectId: string) => {
      startGuidance(objectId);
      openSky();
    },
    [openSky],
  );
  return (
    <Screen overline={t('search.overline')} title={t('search.title')} isScrollable={false}>
      <SkySearch onChoose={guideToObject} />
    </Screen>
  );
}
