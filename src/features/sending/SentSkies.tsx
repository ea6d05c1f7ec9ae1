import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../../components/Screen';
import { StateCard } from '../../components/StateCard';
import { StoredList } from '../../components/StoredList';
import { useOpenSky } from '../../components/useOpenSky';
import { useStoredQuery } from '../../state/useStoredQuery';
import { listPendingWithdrawals } from '../../storage/deliveryRepository';
import { pendingWithdrawals } from '../../storage/schema/pendingWithdrawals';
import { sharedSkies } from '../../storage/schema/sharedSkies';
import { listSharedSkies } from '../../storage/sharedSkyRepository';

import { PrivacyNote } from './PrivacyNote';
import { SentSkyCard } from './SentSkyCard';

const SKY_TABLES = [sharedSkies];
const WITHDRAWAL_TABLES = [pendingWithdrawals];

export function SentSkies(): ReactElement {
  const { t } = useTranslation();
  const openSky = useOpenSky();
  const withdrawals = useStoredQuery(WITHDRAWAL_TABLES, listPendingWithdrawals).data;

  return (
    <Screen
      overline={t('sending.list.overline')}
      title={t('sending.list.title')}
      isScrollable={false}
      footer={
        withdrawals?.length ? <PrivacyNote text={t('sending.list.withdrawals')} /> : undefined
      }
      testID="sent-skies"
    >
      <StoredList
        tables={SKY_TABLES}
        listRecords={listSharedSkies}
        renderRecord={(sky) => <SentSkyCard sky={sky} />}
        visibleRowCount={5}
        emptyState={
          <StateCard
            drawing="paper-plane-outline"
            overline={t('sending.list.emptyOverline')}
            message={t('sending.list.emptyMessage')}
            action={{ label: t('sending.list.emptyAction'), onPress: openSky }}
            testID="sent-skies-empty"
          />
        }
      />
    </Screen>
  );
}
