import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../components/Screen';
import { PosterGrid } from '../features/poster';

export function PostersScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen
      overline={t('you.overline')}
      title={t('poster.listTitle')}
      isScrollable={false}
      testID="posters-screen"
    >
      <PosterGrid />
    </Screen>
  );
}
