import { type ReactElement, useCallback } from 'react';

import { RecordScreen } from '../../components/RecordScreen';
import { useStoredQuery } from '../../state/useStoredQuery';
import { findPoster } from '../../storage/posterRepository';
import { posters } from '../../storage/schema/posters';
import { findSharedSky } from '../../storage/sharedSkyRepository';
import type { Storage } from '../../storage/storage';

import { SendSkyForm } from './SendSkyForm';

const TABLES = [posters];

export type SendSkyProps = {
  posterId: string;
  /** A draft or an expired sky to continue, instead of starting a new one. */
  draftId?: string;
};

export function SendSky({ posterId, draftId }: SendSkyProps): ReactElement {
  const readRecords = useCallback(
    async (storage: Storage) => {
      const poster = await findPoster(storage, posterId);
      const draft = draftId === undefined ? null : await findSharedSky(storage, draftId);
      return poster && { poster, draft: draft ?? undefined };
    },
    [posterId, draftId],
  );
  return (
    <RecordScreen
      query={useStoredQuery(TABLES, readRecords)}
      renderRecord={(records) => <SendSkyForm {...records} />}
    />
  );
}
