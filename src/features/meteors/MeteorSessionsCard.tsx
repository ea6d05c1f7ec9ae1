import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Touchable } from '../../components/Touchable';
import { useLanguage } from '../../i18n';
import { useStorage } from '../../state/servicesContext';
import { useStoredQuery } from '../../state/useStoredQuery';
import {
  findOpenMeteorLog,
  listMeteorLogs,
  METEOR_TABLES,
  type MeteorLog,
} from '../../storage/meteorRepository';
import type { Storage } from '../../storage/storage';
import { spacing } from '../../theme';

import { MeteorStreaks } from './MeteorStreaks';
import { RateChart } from './RateChart';
import { describeCount } from './describeCount';
import { listHourlyRates } from './meteorRate';

const DRAWING_HEIGHT = 92;

function listLatestLog(storage: Storage): Promise<MeteorLog[]> {
  return listMeteorLogs(storage, 1);
}

/** Leads to the sessions, or straight back to the counter while a session is open. */
export function MeteorSessionsCard(): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useNavigation();
  const storage = useStorage();
  const log = useStoredQuery(METEOR_TABLES, listLatestLog).data?.[0];
  const isOpen = log?.endedAtMs === null;
  const caption = log
    ? t(isOpen ? 'meteors.card.open' : 'meteors.card.last', {
        result: describeCount(log, language),
      })
    : t('meteors.card.empty');

  // Reads storage, because a press can come before the card's own query has loaded.
  async function openDestination(): Promise<void> {
    // The list of sessions explains a failed read.
    const openLog = await findOpenMeteorLog(storage).catch(() => null);
    navigation.navigate(openLog ? 'MeteorCounter' : 'MeteorSessions');
  }

  return (
    <Touchable
      accessibilityLabel={`${t('meteors.title')}, ${caption}`}
      onPress={() => void openDestination()}
      style={styles.fill}
      testID="meteor-card"
    >
      <Card style={styles.card}>
        {log && log.meteors.length > 0 ? (
          <RateChart rates={listHourlyRates(log)} height={DRAWING_HEIGHT} />
        ) : (
          <View style={styles.drawing}>
            <MeteorStreaks streakCount={7} hasRadiant />
          </View>
        )}
        <View>
          <AppText variant="rowTitle">{t('meteors.title')}</AppText>
          <AppText variant="caption" color={isOpen ? 'accent' : undefined}>
            {caption}
          </AppText>
        </View>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // The drawing is replaced when the records load, which would drop a press that began on it.
  card: {
    pointerEvents: 'none',
    flex: 1,
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingTop: spacing.md,
  },
  drawing: {
    height: DRAWING_HEIGHT + spacing.md,
    marginTop: -spacing.md,
    marginHorizontal: -spacing.lg,
  },
});
