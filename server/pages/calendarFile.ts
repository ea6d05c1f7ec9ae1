import { createEvent } from 'ics';

import type { MomentPayload } from '../../src/api/sharingSchemas';
import { MOMENT_DURATION_MS } from '../../src/astronomy/momentCountdown';
import { getSkyObject } from '../../src/catalog/objects';
import type { Language } from '../../src/text/language';
import type { StoredLink } from '../links/linkStore';

import { describeLocalTimes } from './momentPage';
import { PAGE_TEXT } from './pageText';

const ALARM_LEAD_MINUTES = 10;

export function renderCalendarFile(
  { id, link, content: moment }: StoredLink<MomentPayload>,
  language: Language,
): string {
  const title = PAGE_TEXT[language].moment.title(moment.senderName);
  const objectName = moment.objectId && getSkyObject(moment.objectId)?.name[language];
  const startsAtMs = Date.parse(moment.startsAt);
  const { error, value } = createEvent({
    productId: 'Starthread',
    uid: `${id}@starthread`,
    title,
    description: [objectName, describeLocalTimes(moment, language), link]
      .filter(Boolean)
      .join('\n'),
    start: startsAtMs,
    end: startsAtMs + MOMENT_DURATION_MS,
    alarms: [
      {
        action: 'display',
        description: 'Starthread',
        trigger: { minutes: ALARM_LEAD_MINUTES, before: true },
      },
    ],
  });
  if (!value) throw error;
  return value;
}
