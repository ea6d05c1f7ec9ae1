import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { computeGroundCourse } from '../../astronomy/geodesy';
import type { DarkSite } from '../../catalog/darkSites';
import { estimateSkyDarkness } from '../../catalog/nightLights';
import { findNearestTown } from '../../catalog/towns';
import { Screen } from '../../components/Screen';
import { useSite } from '../../state/siteStore';
import { useSkyDarkness } from '../../state/useSkyDarkness';

import { CourseFigure } from './CourseFigure';
import { DestinationCard } from './DestinationCard';
import { MoonlessNights } from './MoonlessNights';
import { StarComparison } from './StarComparison';
import { useSiteCaption } from './useSiteCaption';

const NOTE_KEYS = {
  park: 'certified',
  reserve: 'certified',
  sanctuary: 'certified',
  preserve: 'preserve',
  observatory: 'observatory',
  uncertified: 'uncertified',
} as const;

export function DarkSiteDetail({ darkSite }: { darkSite: DarkSite }): ReactElement {
  const { t } = useTranslation();
  const site = useSite();
  const { latitudeDeg, longitudeDeg } = darkSite;
  const observer = useMemo(
    () => ({ latitudeDeg, longitudeDeg, elevationM: 0 }),
    [latitudeDeg, longitudeDeg],
  );
  return (
    <Screen overline={useSiteCaption(darkSite)} title={darkSite.name} testID="dark-site">
      <DestinationCard
        destination={darkSite}
        note={t(`darkSky.siteNote.${NOTE_KEYS[darkSite.designation]}`)}
      >
        <CourseFigure destination={{ ...darkSite, ...computeGroundCourse(site, darkSite) }} />
      </DestinationCard>
      <StarComparison
        here={useSkyDarkness(site)}
        there={estimateSkyDarkness(latitudeDeg, longitudeDeg)}
      />
      <MoonlessNights
        observer={observer}
        timeZone={findNearestTown(latitudeDeg, longitudeDeg).timeZone}
      />
    </Screen>
  );
}
