import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../components/Screen';
import { SightingList } from '../features/year-in-light';

export function SightingsScreen({ route }: StaticScreenProps<{ year: number }>): ReactElement {
  const { t } = useTranslation();
  const { year } = route.params;
  return (
    <Screen overline={String(year)} title={t('yearInLight.sightings.title')} isScrollable={false}>
      <SightingList year={year} />
    </Screen>
  );
}
