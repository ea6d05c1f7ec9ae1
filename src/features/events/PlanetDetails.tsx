import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { PlanetEvent } from '../../astronomy/events/skyEvent';
import { getSkyObject } from '../../catalog/objects';
import { AppText } from '../../components/AppText';
import { RowGroup } from '../../components/Row';
import { useLanguage } from '../../i18n';
import { useSite } from '../../state/siteStore';

import { FigureRow } from './FigureRow';
import { ViewingCard } from './ViewingCard';
import {
  createPlanetDistanceFigure,
  createPlanetMagnitudeFigure,
  createSeparationFigure,
} from './eventFigures';

const MAX_EASY_MAGNITUDE = 4;

export function PlanetDetails({ event }: { event: PlanetEvent }): ReactElement {
  const { t } = useTranslation();
  const site = useSite();
  const language = useLanguage();
  const planetName =
    event.kind === 'conjunction' ? getSkyObject(event.viewing.objectId)?.name[language] : undefined;
  return (
    <>
      <ViewingCard event={event} />
      <AppText>{t(`events.about.${event.kind}`)}</AppText>
      <RowGroup>
        {event.kind !== 'opposition' && (
          <FigureRow
            title={t(`events.planet.${event.kind}`)}
            figure={createSeparationFigure(event)}
          />
        )}
        <FigureRow
          title={t('events.planet.magnitude')}
          detail={
            event.magnitude > MAX_EASY_MAGNITUDE ? t('events.planet.needsBinoculars') : planetName
          }
          figure={createPlanetMagnitudeFigure(event, site)}
        />
        <FigureRow
          title={t('events.planet.distance')}
          detail={planetName}
          figure={createPlanetDistanceFigure(event, site)}
        />
      </RowGroup>
    </>
  );
}
