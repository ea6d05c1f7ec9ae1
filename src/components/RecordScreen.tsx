import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { StoredQuery } from '../state/useStoredQuery';

import { Screen } from './Screen';
import { LoadFailedState, LoadingState, StateCard } from './StateCard';

interface RecordScreenProps<Item> {
  query: StoredQuery<Item | null>;
  /** Returns the whole screen. */
  renderRecord: (record: Item) => ReactElement;
}

/** The screen of one stored record, or its loading, failed or deleted state. */
export function RecordScreen<Item>({ query, renderRecord }: RecordScreenProps<Item>): ReactElement {
  const { t } = useTranslation();
  if (query.status === 'ready' && query.data !== null) return renderRecord(query.data);

  return (
    <Screen>
      {query.status === 'loading' && <LoadingState />}
      {query.status === 'failed' && <LoadFailedState onRetry={query.retry} />}
      {query.status === 'ready' && (
        <StateCard
          drawing="moon-outline"
          overline={t('you.missing.overline')}
          message={t('you.missing.message')}
        />
      )}
    </Screen>
  );
}
