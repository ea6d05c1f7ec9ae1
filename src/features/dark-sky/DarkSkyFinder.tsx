import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { LoadingState } from '../../components/StateCard';
import { useSite } from '../../state/siteStore';
import { useSkyDarkness } from '../../state/useSkyDarkness';

import { CourseFigure } from './CourseFigure';
import { DarkSiteList } from './DarkSiteList';
import { DestinationCard } from './DestinationCard';
import { MoonlessNights } from './MoonlessNights';
import { StarComparison } from './StarComparison';
import { useNearestDarkArea } from './useNearestDarkArea';

/** Where the nearest dark sky is, what it would show, when to go, and the listed sites. */
export function DarkSkyFinder(): ReactElement {
  const { t } = useTranslation();
  const site = useSite();
  const skyDarkness = useSkyDarkness(site);
  const area = useNearestDarkArea();
  if (!area) return <LoadingState message={t('darkSky.searching')} />;

  return (
    <>
      <DestinationCard
        destination={area.isDarkHere ? undefined : area}
        note={t(area.isDarkHere ? 'darkSky.inside.note' : 'darkSky.nearest.note')}
      >
        <AppText variant="overline">{t('darkSky.nearest.overline')}</AppText>
        <AppText variant="subheading" testID="nearest-dark-area">
          {area.isDarkHere
            ? t('darkSky.inside.title')
            : t(area.townName ? 'darkSky.nearest.title' : 'darkSky.nearest.remote', {
                town: area.townName,
              })}
        </AppText>
        {!area.isDarkHere && <CourseFigure destination={area} />}
      </DestinationCard>
      <StarComparison here={skyDarkness} there={area.isDarkHere ? undefined : 'dark'} />
      <MoonlessNights observer={site} timeZone={site.timeZone} />
      <DarkSiteList />
    </>
  );
}
