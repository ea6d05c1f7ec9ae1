import { type ReactElement, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RecordScreen } from '../../components/RecordScreen';
import { useLanguage } from '../../i18n';
import { findObject } from '../../state/findObject';
import { useSkyStore } from '../../state/skyStore';
import { useSkyMoment } from '../../state/useSkyMoment';
import { useStoredQuery } from '../../state/useStoredQuery';
import { findPoster } from '../../storage/posterRepository';
import type { Storage } from '../../storage/storage';
import { useSavedNight } from '../nights';

import { PosterComposer } from './PosterComposer';

/** An edit replaces the poster's row, which the open composer must not follow. */
const NO_TABLES = [] as const;

export function ObjectPosterComposer({
  objectId,
  timeMs,
}: {
  objectId: string;
  timeMs: number;
}): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { townId, timeZone } = useSkyMoment().site;
  const isTimeKnown = useSkyStore((sky) => !sky.timeTravel?.isTimeUnknown);
  const [title] = useState(() => findObject(objectId)?.name[language] ?? t('poster.defaultTitle'));
  return (
    <PosterComposer
      moment={{ objectId, savedNightId: null, timeMs, isTimeKnown, townId, timeZone }}
      defaultTitle={title}
    />
  );
}

export function NightPosterComposer({ nightId }: { nightId: string }): ReactElement {
  return (
    <RecordScreen
      query={useSavedNight(nightId)}
      renderRecord={(night) => (
        <PosterComposer
          moment={{ ...night, objectId: null, savedNightId: night.id }}
          defaultTitle={night.title}
        />
      )}
    />
  );
}

export function StoredPosterComposer({ posterId }: { posterId: string }): ReactElement {
  const query = useStoredQuery(
    NO_TABLES,
    useCallback((storage: Storage) => findPoster(storage, posterId), [posterId]),
  );
  return (
    <RecordScreen
      query={query}
      renderRecord={(poster) => (
        <PosterComposer moment={poster} defaultTitle={poster.title} poster={poster} />
      )}
    />
  );
}
