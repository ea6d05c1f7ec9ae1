import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { isEclipseEvent } from '../../astronomy/events/localEvents';
import type { GlobalEclipse } from '../../catalog/globalEvents';
import { AppText } from '../../components/AppText';
import { FigureValue } from '../../components/FigureValue';
import { MarkerSummary } from '../../components/MarkerSummary';
import { useLanguage } from '../../i18n';
import { useSite } from '../../state/siteStore';

import { EventPicture } from './EventPicture';
import { describeGlobalEvent } from './describeEvent';
import { createCoverageFigure } from './eventFigures';
import { useEventDateline } from './useEventDateline';
import { useSkyEvent } from './useSkyEvents';

/** The map's card for the path of a solar eclipse, with what the user will see of it. */
export function EclipsePathCard({ eclipse }: { eclipse: GlobalEclipse }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useNavigation();
  const { townName: town } = useSite();
  const event = useSkyEvent(eclipse);
  return (
    <MarkerSummary
      overline={useEventDateline(eclipse.timeMs)}
      title={describeGlobalEvent(eclipse, t, language)}
      picture={event && <EventPicture event={event} size={44} />}
      action={{
        label: t('events.details'),
        onPress: () => navigation.navigate('EventDetail', { eventTimeMs: eclipse.timeMs }),
      }}
    >
      {event && isEclipseEvent(event) ? (
        <FigureValue
          variant="label"
          figure={createCoverageFigure(event)}
          formatPhrase={(value) => t('events.coveredInTown', { town, value })}
        />
      ) : (
        <AppText variant="label">
          {event === null ? t('events.notVisible.message', { town }) : t('common.loading')}
        </AppText>
      )}
    </MarkerSummary>
  );
}
