import { type ReactElement, useCallback } from 'react';

import { RecordScreen } from '../../components/RecordScreen';
import { useStoredQuery } from '../../state/useStoredQuery';
import { findPerson } from '../../storage/personRepository';
import { people } from '../../storage/schema/people';
import { findLastSenderName } from '../../storage/sharedMomentRepository';
import type { Storage } from '../../storage/storage';

import { MomentForm } from './MomentForm';

const TABLES = [people];

export function MomentEditor({ personId }: { personId: string }): ReactElement {
  const readDefaults = useCallback(
    async (storage: Storage) => {
      const initialPerson = await findPerson(storage, personId);
      return (
        initialPerson && { initialPerson, initialName: (await findLastSenderName(storage)) ?? '' }
      );
    },
    [personId],
  );
  return (
    <RecordScreen
      query={useStoredQuery(TABLES, readDefaults)}
      renderRecord={(defaults) => <MomentForm {...defaults} />}
    />
  );
}
