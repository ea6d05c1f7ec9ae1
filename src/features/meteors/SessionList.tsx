import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Screen } from '../../components/Screen';
import { StoredList } from '../../components/StoredList';
import { Touchable } from '../../components/Touchable';
import { useLanguage } from '../../i18n';
import { useStoredQuery } from '../../state/useStoredQuery';
import {
  findOpenMeteorLog,
  listMeteorLogs,
  METEOR_TABLES,
  type MeteorLog,
} from '../../storage/meteorRepository';
import { formatDate } from '../../text/formatDateTime';
import { formatDuration } from '../../text/formatQuantity';
import { spacing } from '../../theme';

import { MeteorStreaks } from './MeteorStreaks';
import { RateChart } from './RateChart';
import { describeCount } from './describeCount';
import { listHourlyRates } from './meteorRate';
import { computeWatchedMs } from './sessionTime';

export function SessionList(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasOpenSession = !!useStoredQuery(METEOR_TABLES, findOpenMeteorLog).data;
  // Behind the counter, the list would read every session again at each tap.
  const isListMounted = useIsFocused() || !hasOpenSession;

  return (
    <Screen
      isScrollable={false}
      overline={t('meteors.list.overline')}
      title={t('meteors.title')}
      footer={
        <Button
          icon={hasOpenSession ? 'play' : 'add'}
          label={t(hasOpenSession ? 'meteors.list.continue' : 'meteors.list.new')}
          onPress={() => navigation.navigate('MeteorCounter')}
          testID="open-meteor-counter"
        />
      }
    >
      {isListMounted && (
        <StoredList
          tables={METEOR_TABLES}
          listRecords={listMeteorLogs}
          renderRecord={(log) => <SessionRow log={log} />}
          emptyState={<EmptyState />}
          visibleRowCount={7}
        />
      )}
    </Screen>
  );
}

function SessionRow({ log }: { log: MeteorLog }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useNavigation();
  const isOpen = log.endedAtMs === null;
  const date = formatDate(log.startedAtMs, log.timeZone, language);
  const result = describeCount(log, language);
  const details = [
    formatDuration(Math.floor(computeWatchedMs(log) / 1000), language),
    log.townName,
    isOpen && t('meteors.list.open'),
    log.isSubmitted && t('meteors.list.exported'),
  ]
    .filter(Boolean)
    .join(' · ');

  return (
    <Touchable
      accessibilityLabel={`${date}, ${result}, ${details}`}
      onPress={() =>
        isOpen
          ? navigation.navigate('MeteorCounter')
          : navigation.navigate('MeteorSession', { sessionId: log.id })
      }
      testID="meteor-session-row"
    >
      <Card isLead={isOpen} style={styles.row}>
        <View style={styles.text}>
          <AppText variant="overline">{date}</AppText>
          <AppText variant="subheading">{result}</AppText>
          <AppText variant="caption">{details}</AppText>
        </View>
        <View style={styles.chart}>
          <RateChart rates={listHourlyRates(log)} height={60} />
        </View>
      </Card>
    </Touchable>
  );
}

function EmptyState(): ReactElement {
  const { t } = useTranslation();
  return (
    <Card isLead style={styles.emptyCard} testID="meteor-sessions-empty">
      <View style={styles.emptyDrawing}>
        <MeteorStreaks streakCount={9} hasRadiant />
      </View>
      <View style={styles.emptyText}>
        <AppText variant="subheading">{t('meteors.list.emptyTitle')}</AppText>
        <AppText>{t('meteors.list.emptyMessage')}</AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1, gap: 2 },
  chart: { width: 104 },
  emptyCard: { padding: 0 },
  emptyDrawing: { aspectRatio: 1.6 },
  emptyText: { gap: spacing.sm, padding: spacing.lg, paddingTop: 0 },
});
