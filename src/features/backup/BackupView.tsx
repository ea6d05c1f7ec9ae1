import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Row, RowGroup } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { LoadFailedState, StateCard } from '../../components/StateCard';
import { useLanguage } from '../../i18n';
import { useStoredQuery } from '../../state/useStoredQuery';
import { andromedaMessages } from '../../storage/schema/andromedaMessages';
import { meteorSessions } from '../../storage/schema/meteorSessions';
import { people } from '../../storage/schema/people';
import { posters } from '../../storage/schema/posters';
import { savedNights } from '../../storage/schema/savedNights';
import { sharedSkies } from '../../storage/schema/sharedSkies';
import { sightings } from '../../storage/schema/sightings';
import type { Storage } from '../../storage/storage';
import { RECORD_TABLES } from '../../storage/tables';
import { formatNumber } from '../../text/formatNumber';
import { spacing } from '../../theme';

import { type BackupState, useBackupActions } from './useBackupActions';

const RECORD_KINDS = [
  { name: 'nights', icon: 'moon-outline', table: savedNights },
  { name: 'posters', icon: 'image-outline', table: posters },
  { name: 'sentSkies', icon: 'paper-plane-outline', table: sharedSkies },
  { name: 'people', icon: 'people-outline', table: people },
  { name: 'sightings', icon: 'sparkles-outline', table: sightings },
  { name: 'meteorSessions', icon: 'flash-outline', table: meteorSessions },
  { name: 'messages', icon: 'planet-outline', table: andromedaMessages },
] as const;

function countRecords(storage: Storage): Promise<number[]> {
  return storage.read((queries) =>
    Promise.all(RECORD_KINDS.map(({ table }) => queries.$count(table))),
  );
}

export function BackupView(): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { state, exportBackup, importBackup } = useBackupActions();
  const counts = useStoredQuery(RECORD_TABLES, countRecords);

  return (
    <Screen
      overline={t('settings.title')}
      title={t('settings.backup.title')}
      testID="backup-screen"
    >
      <BackupOutcome state={state} />
      <View style={styles.buttons}>
        <Button
          label={t('settings.backup.export')}
          icon="share-outline"
          isBusy={state.status === 'exporting'}
          isDisabled={state.status === 'restoring'}
          onPress={() => void exportBackup()}
          testID="backup-export"
        />
        <Button
          label={t('settings.backup.import')}
          icon="download-outline"
          variant="secondary"
          isBusy={state.status === 'restoring'}
          isDisabled={state.status === 'exporting'}
          onPress={() => void importBackup()}
          testID="backup-import"
        />
      </View>
      {counts.status === 'failed' && <LoadFailedState onRetry={counts.retry} />}
      <Section title={t('settings.backup.contents')}>
        <RowGroup>
          {RECORD_KINDS.map(({ name, icon, table }, index) => {
            const recordCount = counts.data?.[index];
            const addedCount = state.status === 'restored' ? state.summary.get(table) : 0;
            return (
              <Row
                key={name}
                icon={icon}
                title={t(`settings.backup.kinds.${name}`)}
                detail={
                  addedCount
                    ? t('settings.backup.added', { amount: formatNumber(addedCount, language) })
                    : undefined
                }
                value={recordCount === undefined ? undefined : formatNumber(recordCount, language)}
                testID={`backup-count-${name}`}
              />
            );
          })}
        </RowGroup>
        <AppText variant="caption">{t('settings.backup.privacy')}</AppText>
      </Section>
    </Screen>
  );
}

function BackupOutcome({ state }: { state: BackupState }): ReactElement {
  const { t } = useTranslation();

  if (state.status === 'failed') {
    return (
      <StateCard
        isError
        drawing="document-outline"
        overline={t('settings.backup.unchanged')}
        message={t(`settings.backup.failures.${state.reason}`)}
        testID="backup-failure"
      />
    );
  }
  if (state.status === 'restored') {
    const hasAddedRecords = [...state.summary.values()].some((addedCount) => addedCount > 0);
    return (
      <StateCard
        drawing="checkmark-outline"
        overline={t('settings.backup.restored')}
        message={t(
          hasAddedRecords ? 'settings.backup.restoredRecords' : 'settings.backup.restoredNothing',
        )}
        testID="backup-restored"
      />
    );
  }
  return <AppText variant="prose">{t('settings.backup.introduction')}</AppText>;
}

const styles = StyleSheet.create({ buttons: { gap: spacing.sm } });
