import { useCallback, useEffect, useMemo, useState } from 'react';

import { type EventFilter, findLocalEvent, searchEvents } from '../../astronomy/events/localEvents';
import type { EventConditions, SkyEvent } from '../../astronomy/events/skyEvent';
import { runInSlices } from '../../astronomy/slices';
import { HOUR_MS } from '../../astronomy/units';
import type { GlobalEvent } from '../../catalog/globalEvents';
import { useSite } from '../../state/siteStore';
import { useCurrentTime } from '../../state/useCurrentTime';
import { useSkyDarkness } from '../../state/useSkyDarkness';
import { useSlicedTask } from '../../state/useSlicedTask';

interface EventList {
  events: SkyEvent[];
  isComplete: boolean;
}

const EMPTY_LIST: EventList = { events: [], isComplete: false };

/** Local circumstances, kept across screens for the latest conditions. */
let cache = { key: '', events: new Map<GlobalEvent, SkyEvent | null>() };

function getCache(conditions: EventConditions): Map<GlobalEvent, SkyEvent | null> {
  const key = JSON.stringify(conditions);
  if (cache.key !== key) cache = { key, events: new Map() };
  return cache.events;
}

function useEventConditions(): EventConditions {
  const observer = useSite();
  const skyDarkness = useSkyDarkness(observer);
  return useMemo(() => ({ observer, skyDarkness }), [observer, skyDarkness]);
}

/** The first `maxCount` coming events at the user's site. The list grows as they are found. */
export function useSkyEvents(filter: EventFilter, maxCount = Infinity): EventList {
  const conditions = useEventConditions();
  const nowMs = useCurrentTime(HOUR_MS);
  const query = useMemo(() => ({ nowMs, filter, conditions }), [nowMs, filter, conditions]);
  const [result, setResult] = useState({ query, list: EMPTY_LIST });

  useEffect(() => {
    const controller = new AbortController();
    const events: SkyEvent[] = [];
    const publish = (isComplete: boolean) =>
      setResult({ query, list: { events: events.slice(0, maxCount), isComplete } });
    const search = searchEvents(query, getCache(query.conditions), (event) => {
      events.push(event);
      publish(events.length >= maxCount);
      if (events.length >= maxCount) controller.abort();
    });
    void runInSlices(search, controller.signal).then(() => {
      if (!controller.signal.aborted) publish(true);
    });
    return () => controller.abort();
  }, [query, maxCount]);

  const isCurrent = result.query.filter === filter && result.query.conditions === conditions;
  return isCurrent ? result.list : EMPTY_LIST;
}

/** Undefined while it is being computed, and null if it cannot be seen from the user's site. */
export function useSkyEvent(event: GlobalEvent): SkyEvent | null | undefined {
  const conditions = useEventConditions();
  const computed = useSlicedTask(
    useCallback(() => findLocalEvent(event, conditions), [event, conditions]),
  );
  return getCache(conditions).get(event) ?? computed;
}
