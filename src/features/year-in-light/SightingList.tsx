import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { StateCard } from '../../components/StateCard';
import { StoredList } from '../../components/StoredList';
import { Touchable } from '../../components/Touchable';
import { useLanguage } from '../../i18n';
import { useSite } from '../../state/siteStore';
import { type Sighting, sightings } from '../../storage/schema/sightings';
import { listSightings } from '../../storage/sightingRepository';
import type { Storage } from '../../storage/storage';
import { formatDate, formatTime } from '../../text/formatDateTime';
import { spacing } from '../../theme';
import { ObjectPicture } from '../pictures';

import { useSightingName } from './useSightingName';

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
  const language = useLanguage();
  const navigation = useNavigation();
  const site = useSite();
  const name = useSightingName(sighting);
  const { objectId, timeMs, timeZone, townName } = sighting;
  const date = formatDate(timeMs, timeZone, language, 'dayMonth');
  const detail = `${date} · ${formatTime(timeMs, timeZone)} · ${townName}`;

  return (
    <Touchable
      accessibilityLabel={`${name}, ${detail}`}
      onPress={() => navigation.navigate('SightingEditor', { sighting })}
      testID="sighting-row"
    >
      <Card style={styles.row}>
        <ObjectPicture objectId={objectId} size={40} timeMs={timeMs} observer={site} />
        <View style={styles.text}>
          <AppText variant="rowTitle">{name}</AppText>
          <AppText variant="caption">{detail}</AppText>
        </View>
        <Icon name="chevron-forward" size={18} color="textCaption" />
      </Card>
    </Touchable>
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
