import { type ReactElement, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { StateCard } from '../../components/StateCard';
import { StoredList } from '../../components/StoredList';
import { useRecordDeletion } from '../../components/useRecordDeletion';
import { useLanguage } from '../../i18n';
import { findObject } from '../../state/findObject';
import { useStorage } from '../../state/servicesContext';
import { useSite } from '../../state/siteStore';
import { type Sighting, sightings } from '../../storage/schema/sightings';
import { deleteSighting, listSightings } from '../../storage/sightingRepository';
import type { Storage } from '../../storage/storage';
import { formatDate, formatTime } from '../../text/formatDateTime';
import { spacing } from '../../theme';
import { ObjectPicture } from '../pictures';

const SIGHTING_TABLES = [sightings];

export function SightingList({ year }: { year: number }): ReactElement {
  const { t } = useTranslation();
  const listRecords = useCallback(
    (storage: Storage, limit: number) => listSightings(storage, year, limit),
    [year],
  );

  return (
    <StoredList
      tables={SIGHTING_TABLES}
      listRecords={listRecords}
      visibleRowCount={11}
      renderRecord={(sighting) => <SightingRow sighting={sighting} />}
      emptyState={
        <StateCard
          drawing="sparkles-outline"
          overline={t('yearInLight.sightings.empty')}
          message={t('yearInLight.firstDay')}
        />
      }
    />
  );
}

function SightingRow({ sighting }: { sighting: Sighting }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const storage = useStorage();
  const site = useSite();
  const confirmDeletion = useRecordDeletion();
  const { id, objectId, timeMs, timeZone, townName } = sighting;
  const liveKind = objectId.startsWith('aircraft-') ? 'aircraft' : 'satellite';
  const name = findObject(objectId)?.name[language] ?? t(`yearInLight.sightings.${liveKind}`);

  function requestDeletion(): void {
    confirmDeletion({
      title: t('yearInLight.sightings.deleteTitle'),
      message: t('yearInLight.sightings.deleteMessage'),
      deleteRecord: () => deleteSighting(storage, id),
    });
  }

  return (
    <Card style={styles.row} testID="sighting-row">
      <ObjectPicture objectId={objectId} size={40} timeMs={timeMs} observer={site} />
      <View style={styles.text}>
        <AppText variant="rowTitle">{name}</AppText>
        <AppText variant="caption">
          {[
            formatDate(timeMs, timeZone, language, 'dayMonth'),
            formatTime(timeMs, timeZone),
            townName,
          ].join(' · ')}
        </AppText>
      </View>
      <IconButton
        icon="trash-outline"
        accessibilityLabel={`${t('common.delete')}: ${name}`}
        onPress={requestDeletion}
        testID="sighting-delete"
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.md,
  },
  text: { flex: 1, gap: 2 },
});
