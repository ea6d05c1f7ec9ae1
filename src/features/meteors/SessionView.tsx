import { useNavigation } from '@react-navigation/native';
import { clamp } from 'es-toolkit';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { createSiteFromTown } from '../../astronomy/townSite';
import { MINUTE_MS } from '../../astronomy/units';
import { getSiteTown } from '../../catalog/towns';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { RecordScreen } from '../../components/RecordScreen';
import { Row, RowGroup } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { useRecordDeletion } from '../../components/useRecordDeletion';
import { useLanguage } from '../../i18n';
import { useStorage } from '../../state/servicesContext';
import {
  deleteSession,
  type MeteorLog,
  type SessionChanges,
  updateSession,
} from '../../storage/meteorRepository';
import { formatDate, formatTime } from '../../text/formatDateTime';
import { spacing } from '../../theme';
import { TownField } from '../location';

import { LimitingMagnitudeSheet } from './LimitingMagnitudeSheet';
import { LimitingMagnitudeStepper } from './LimitingMagnitudeStepper';
import { MeteorList } from './MeteorList';
import { NewMeteorSheet, StoredMeteorSheet } from './MeteorSheets';
import { SessionSummary } from './SessionSummary';
import { ShowerSheet } from './ShowerSheet';
import { Stepper } from './Stepper';
import { SubmitButton } from './SubmitButton';
import { describeCount } from './describeCount';
import { computeWatchedMs } from './sessionTime';
import { findShower } from './showers';
import { useLogWriter, useMeteorLog } from './useMeteorLog';

const END_STEP_MS = 5 * MINUTE_MS;

type SheetName = 'shower' | 'limitingMagnitude' | 'newMeteor';

/** A finished session: its rate over time, and corrections to it. */
export function SessionView({ sessionId }: { sessionId: string }): ReactElement {
  return (
    <RecordScreen
      query={useMeteorLog(sessionId)}
      renderRecord={(log) => <SessionScreen log={log} />}
    />
  );
}

function SessionScreen({ log }: { log: MeteorLog }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useNavigation();
  const writeLog = useLogWriter();
  const [openSheet, setOpenSheet] = useState<SheetName | null>(null);
  const [editedMeteorId, setEditedMeteorId] = useState<string | null>(null);
  const editedMeteor = log.meteors.find(({ id }) => id === editedMeteorId);
  const saveChanges = (changes: SessionChanges) =>
    writeLog((storage) => updateSession(storage, log.id, changes));

  return (
    <View style={styles.fill}>
      <Screen
        overline={`${formatDate(log.startedAtMs, log.timeZone, language)} · ${log.townName}`}
        title={describeCount(log, language)}
        actions={<DeleteButton sessionId={log.id} />}
        footer={
          <SubmitButton
            watchedMs={computeWatchedMs(log)}
            limitingMagnitude={log.limitingMagnitude}
            isCounting={false}
            onPress={() => navigation.navigate('MeteorReport', { sessionId: log.id })}
          />
        }
        testID="meteor-session"
      >
        <SessionSummary log={log} />
        <Section title={t('meteors.session.details')}>
          <RowGroup>
            <Row
              title={t('meteors.showers.title')}
              value={findShower(log.showerCode)?.name[language] ?? t('meteors.showers.none')}
              onPress={() => setOpenSheet('shower')}
              testID="session-shower"
            />
            <View style={styles.stepperRow}>
              <LimitingMagnitudeStepper
                value={log.limitingMagnitude}
                onChange={(limitingMagnitude) => saveChanges({ limitingMagnitude })}
                onOpenGuide={() => setOpenSheet('limitingMagnitude')}
              />
            </View>
            <EndTimeRow log={log} onChange={(endedAtMs) => saveChanges({ endedAtMs })} />
          </RowGroup>
        </Section>
        <TownField
          label={t('meteors.report.site')}
          town={getSiteTown(log)}
          // The same town keeps the session's exact position.
          onChange={(town) => town.id !== log.townId && saveChanges(createSiteFromTown(town))}
          testID="session-town"
        />
        <MeteorList
          log={log}
          onAdd={() => setOpenSheet('newMeteor')}
          onSelect={setEditedMeteorId}
        />
      </Screen>
      {openSheet === 'shower' && (
        <ShowerSheet
          showerCode={log.showerCode}
          timeMs={log.startedAtMs}
          onChange={(showerCode) => saveChanges({ showerCode })}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet === 'limitingMagnitude' && (
        <LimitingMagnitudeSheet
          value={log.limitingMagnitude}
          onChange={(limitingMagnitude) => saveChanges({ limitingMagnitude })}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet === 'newMeteor' && <NewMeteorSheet log={log} onClose={() => setOpenSheet(null)} />}
      {editedMeteor && (
        <StoredMeteorSheet
          log={log}
          meteor={editedMeteor}
          onClose={() => setEditedMeteorId(null)}
        />
      )}
    </View>
  );
}

/** Trims a session that was left running. The end stays between the last meteor and the stop. */
function EndTimeRow({
  log,
  onChange,
}: {
  log: MeteorLog;
  onChange: (endedAtMs: number) => void;
}): ReactElement {
  const { t } = useTranslation();
  const earliestMs = log.meteors.at(-1)?.timeMs ?? log.startedAtMs;
  const latestMs = log.lastActiveAtMs;
  const endMs = log.endedAtMs ?? latestMs;
  return (
    <Row
      title={t('meteors.session.end')}
      detail={t('meteors.session.endDetail')}
      trailing={
        <Stepper
          name={t('meteors.session.end')}
          canDecrease={endMs > earliestMs}
          canIncrease={endMs < latestMs}
          onStep={(direction) =>
            onChange(clamp(endMs + direction * END_STEP_MS, earliestMs, latestMs))
          }
          testID="session-end"
        >
          <AppText variant="value">{formatTime(endMs, log.timeZone)}</AppText>
        </Stepper>
      }
    />
  );
}

function DeleteButton({ sessionId }: { sessionId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const storage = useStorage();
  const requestDeletion = useRecordDeletion();

  async function deleteRecord(): Promise<void> {
    await deleteSession(storage, sessionId);
    navigation.goBack();
  }

  return (
    <IconButton
      icon="trash-outline"
      accessibilityLabel={t('meteors.session.delete')}
      onPress={() =>
        requestDeletion({
          title: t('meteors.session.deleteTitle'),
          message: t('meteors.session.deleteMessage'),
          deleteRecord,
        })
      }
      testID="session-delete"
    />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  stepperRow: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm + 2 },
});
