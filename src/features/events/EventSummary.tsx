import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { isEclipseEvent } from '../../astronomy/events/localEvents';
import type { SkyEvent } from '../../astronomy/events/skyEvent';
import { FigureCaption } from '../../components/FigureCaption';
import { useSite } from '../../state/siteStore';
import { formatTime } from '../../text/formatDateTime';

import {
  createCoverageFigure,
  createPlanetMagnitudeFigure,
  createRateFigure,
  createSeparationFigure,
} from './eventFigures';

/** One line with an event's best time and its leading figure. */
export function EventSummary({ event }: { event: SkyEvent }): ReactElement {
  const { t } = useTranslation();
  const site = useSite();
  const time = formatTime(event.viewing.timeMs, site.timeZone);

  if (isEclipseEvent(event)) {
    return (
      <FigureCaption
        figure={createCoverageFigure(event)}
        formatPhrase={(value) => t(`events.summary.${event.local.occulter}`, { time, value })}
      />
    );
  }
  if (event.kind === 'shower') {
    const phrase = event.moonInterference === 'strong' ? 'moonlitShower' : 'shower';
    return (
      <FigureCaption
        figure={createRateFigure(event, 'own')}
        formatPhrase={(value) => t(`events.summary.${phrase}`, { time, value })}
      />
    );
  }
  return (
    <FigureCaption
      figure={
        event.kind === 'opposition'
          ? createPlanetMagnitudeFigure(event, site)
          : createSeparationFigure(event)
      }
      formatPhrase={(value) => t(`events.summary.${event.kind}`, { time, value })}
    />
  );
}
