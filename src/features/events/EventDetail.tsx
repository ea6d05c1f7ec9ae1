import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { isEclipseEvent } from '../../astronomy/events/localEvents';
import type { SkyEvent } from '../../astronomy/events/skyEvent';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { LoadingState, StateCard } from '../../components/StateCard';
import { useOpenSky } from '../../components/useOpenSky';
import { useLanguage } from '../../i18n';
import { useSite } from '../../state/siteStore';
import { lookAtObject, setTimeTravel } from '../../state/skyStore';

import { CentralPathSection } from './CentralPathSection';
import { EclipseDetails } from './EclipseDetails';
import { PlanetDetails } from './PlanetDetails';
import { ShowerDetails } from './ShowerDetails';
import { describeEventTitle, describeGlobalEvent } from './describeEvent';
import { findNearestEvent } from './findNearestEvent';
import { useEventDateline } from './useEventDateline';
import { useSkyEvent } from './useSkyEvents';

const SKY_ZOOMS: Record<SkyEvent['kind'], number> = {
  solarEclipse: 10,
  lunarEclipse: 10,
  conjunction: 4,
  opposition: 1,
  elongation: 1,
  shower: 1,
};

/** The screen of one event, as seen from the user's site. */
export function EventDetail({ eventTimeMs }: { eventTimeMs: number }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const openSky = useOpenSky();
  const { townName } = useSite();
  const globalEvent = useMemo(() => findNearestEvent(eventTimeMs), [eventTimeMs]);
  const event = useSkyEvent(globalEvent);
  const dateline = useEventDateline((event?.viewing ?? globalEvent).timeMs);

  if (event === undefined) {
    return (
      <Screen overline={dateline}>
        <LoadingState message={t('events.loading')} />
      </Screen>
    );
  }
  if (event === null) {
    return (
      <Screen overline={dateline} title={describeGlobalEvent(globalEvent, t, language)}>
        <StateCard
          drawing="earth-outline"
          overline={t('events.notVisible.overline')}
          message={t('events.notVisible.message', { town: townName })}
          testID="event-not-visible"
        />
        {globalEvent.kind === 'solarEclipse' && <CentralPathSection eclipse={globalEvent} />}
      </Screen>
    );
  }

  const title = describeEventTitle(event, t, language);
  const showInSky = () => {
    setTimeTravel({ timeMs: event.viewing.timeMs, title });
    lookAtObject(event.viewing.objectId, SKY_ZOOMS[event.kind]);
    openSky();
  };
  return (
    <Screen
      overline={dateline}
      title={title}
      footer={
        <Button
          label={t('events.showInSky')}
          icon="sparkles-outline"
          onPress={showInSky}
          testID="show-in-sky"
        />
      }
      testID="event-detail"
    >
      <EventContent event={event} />
    </Screen>
  );
}

function EventContent({ event }: { event: SkyEvent }): ReactElement {
  if (isEclipseEvent(event)) return <EclipseDetails event={event} />;
  return event.kind === 'shower' ? (
    <ShowerDetails event={event} />
  ) : (
    <PlanetDetails event={event} />
  );
}
