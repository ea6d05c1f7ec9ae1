import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, type ListRenderItem, StyleSheet, View } from 'react-native';

import {
  EVENT_FILTERS,
  type EventFilter,
  isEclipseEvent,
} from '../../astronomy/events/localEvents';
import type { SkyEvent } from '../../astronomy/events/skyEvent';
import { getLocalParts } from '../../astronomy/timeZones';
import { AppText } from '../../components/AppText';
import { Chip } from '../../components/Chip';
import { LoadingState, StateCard } from '../../components/StateCard';
import { useBottomInset } from '../../components/useBottomInset';
import { useSite } from '../../state/siteStore';
import { spacing } from '../../theme';

import { EclipseCard } from './EclipseCard';
import { EventRow } from './EventRow';
import { useSkyEvents } from './useSkyEvents';

function hasOwnCard(event: SkyEvent): boolean {
  return isEclipseEvent(event) && (event.kind === 'solarEclipse' || event.visibleKind === 'total');
}

/** The coming events at the user's site. `header` scrolls with them. */
export function EventTimeline({ header }: { header: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const { timeZone, townName } = useSite();
  const bottomInset = useBottomInset();
  const [filter, setFilter] = useState<EventFilter>('highlights');
  const { events, isComplete } = useSkyEvents(filter);
  const getYear = (event?: SkyEvent) => event && getLocalParts(event.viewing.timeMs, timeZone).year;

  const renderEvent: ListRenderItem<SkyEvent> = ({ item: event, index }) => {
    if (isEclipseEvent(event) && hasOwnCard(event)) {
      const followsCard = index > 0 && hasOwnCard(events[index - 1]!);
      return (
        <View style={followsCard && styles.spaced}>
          <EclipseCard event={event} />
        </View>
      );
    }
    return (
      <EventRow
        event={event}
        year={getYear(event) === getYear(events[index - 1]) ? undefined : getYear(event)}
        isFirst={index === 0}
        isLast={index === events.length - 1}
      />
    );
  };

  return (
    <FlatList
      data={events}
      renderItem={renderEvent}
      keyExtractor={(event) => String(event.timeMs)}
      initialNumToRender={7}
      maxToRenderPerBatch={3}
      windowSize={5}
      indicatorStyle="black"
      contentContainerStyle={{ paddingBottom: bottomInset }}
      testID="event-list"
      ListHeaderComponent={
        <View style={styles.header}>
          {header}
          <View style={styles.filters} role="radiogroup">
            {EVENT_FILTERS.map((option) => (
              <Chip
                key={option}
                label={t(`events.filter.${option}`)}
                isSelected={option === filter}
                onPress={() => setFilter(option)}
                style={styles.filter}
                testID={`event-filter-${option}`}
              />
            ))}
          </View>
        </View>
      }
      ListFooterComponent={
        <View style={styles.footer}>
          {!isComplete && <LoadingState message={t('events.loading')} />}
          {isComplete && events.length === 0 && (
            <StateCard
              drawing="calendar-clear-outline"
              overline={t('events.empty.overline')}
              message={t('events.empty.message', { town: townName })}
              testID="events-empty"
            />
          )}
          {isComplete && events.length > 0 && (
            <AppText variant="caption" color="textCaption" isCentered testID="events-end">
              {t('events.footnote', { town: townName })}
            </AppText>
          )}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  header: {
    gap: spacing.lg,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
  filters: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs + 2 },
  filter: { flexGrow: 1, paddingHorizontal: spacing.xs + 2 },
  spaced: { marginTop: spacing.sm },
  footer: { padding: spacing.screen },
});
