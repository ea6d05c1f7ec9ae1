import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LoadingState, StateCard } from '../../components/StateCard';
import type { AvailableLiveData } from '../../state/liveGuard';

import { LiveOffCard, type LiveSubject } from './LiveOffCard';
import type { LiveQuery } from './useLiveData';

interface LiveContentProps<Data> {
  live: LiveQuery<Data>;
  subject: Extract<LiveSubject, 'station' | 'deepSpace' | 'sun'>;
  renderData: (live: AvailableLiveData<Data>) => ReactNode;
}

/** The body of a live screen: its data, or the off, loading or unavailable state. */
export function LiveContent<Data>({
  live,
  subject,
  renderData,
}: LiveContentProps<Data>): ReactElement {
  const { t } = useTranslation();
  switch (live.status) {
    case 'off':
      return <LiveOffCard subject={subject} />;
    case 'loading':
      return <LoadingState message={t(`live.loading.${subject}`)} />;
    case 'unavailable':
      return (
        <StateCard
          isError
          drawing="cloud-offline-outline"
          overline={t('live.unavailable.overline')}
          message={t(`live.unavailable.${subject}`)}
          action={{
            label: t('common.tryAgain'),
            icon: 'refresh',
            onPress: live.retry,
            testID: 'live-retry',
          }}
          testID="live-unavailable"
        />
      );
    default:
      return <>{renderData(live)}</>;
  }
}
