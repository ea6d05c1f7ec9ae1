import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { Row, RowGroup } from '../../components/Row';
import { Section } from '../../components/Section';
import { useRecordDeletion } from '../../components/useRecordDeletion';
import { useLanguage } from '../../i18n';
import { useStorage } from '../../state/servicesContext';
import { deleteMeteor, type MeteorLog, updateMeteor } from '../../storage/meteorRepository';
import type { Meteor } from '../../storage/schema/meteors';
import { formatTime } from '../../text/formatDateTime';
import { formatNumber } from '../../text/formatNumber';
import { spacing } from '../../theme';

import { EditorSheet } from './EditorSheet';
import { MagnitudeChips } from './MagnitudeChips';
import { findShower, getMemberName } from './showers';
import { useLogWriter } from './useMeteorLog';

const PAGE_ROW_COUNT = 25;

export function MeteorList({
  log,
  onSelect,
}: {
  log: MeteorLog;
  onSelect: (meteorId: string) => void;
}): ReactElement | null {
  const { t } = useTranslation();
  const language = useLanguage();
  const [rowCount, setRowCount] = useState(PAGE_ROW_COUNT);
  const shower = findShower(log.showerCode);
  if (log.meteors.length === 0) return null;

  return (
    <Section title={t('meteors.session.meteors')}>
      <RowGroup>
        {log.meteors.slice(0, rowCount).map(({ id, timeMs, isSporadic, magnitude }) => (
          <Row
            key={id}
            icon={shower && !isSporadic ? 'sparkles' : 'sparkles-outline'}
            title={shower && !isSporadic ? getMemberName(shower, language) : t('meteors.sporadic')}
            detail={
              magnitude === null
                ? undefined
                : t('meteors.magnitude.value', { magnitude: formatNumber(magnitude, language) })
            }
            value={formatTime(timeMs, log.timeZone)}
            onPress={() => onSelect(id)}
            testID="meteor-row"
          />
        ))}
      </RowGroup>
      {log.meteors.length > rowCount && (
        <Button
          variant="text"
          label={t('meteors.session.showMore')}
          onPress={() => setRowCount(rowCount + PAGE_ROW_COUNT)}
        />
      )}
    </Section>
  );
}

interface MeteorSheetProps {
  log: MeteorLog;
  meteor: Meteor;
  onClose: () => void;
}

export function MeteorSheet({ log, meteor, onClose }: MeteorSheetProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const storage = useStorage();
  const writeLog = useLogWriter();
  const requestDeletion = useRecordDeletion();
  const shower = findShower(log.showerCode);
  const saveChanges = (changes: Parameters<typeof updateMeteor>[2]) =>
    writeLog(() => updateMeteor(storage, meteor, changes));

  return (
    <EditorSheet
      title={t('meteors.meteor.title', { time: formatTime(meteor.timeMs, log.timeZone) })}
      heightPercent={48}
      onClose={onClose}
    >
      {shower && (
        <View style={styles.kinds} role="radiogroup">
          <Chip
            label={getMemberName(shower, language)}
            isSelected={!meteor.isSporadic}
            onPress={() => saveChanges({ isSporadic: false })}
            style={styles.kind}
            testID="meteor-kind-shower"
          />
          <Chip
            label={t('meteors.sporadic')}
            isSelected={meteor.isSporadic}
            onPress={() => saveChanges({ isSporadic: true })}
            style={styles.kind}
            testID="meteor-kind-sporadic"
          />
        </View>
      )}
      <MagnitudeChips
        magnitude={meteor.magnitude}
        onChange={(magnitude) => saveChanges({ magnitude })}
      />
      <Button
        variant="destructive"
        icon="trash-outline"
        label={t('meteors.meteor.delete')}
        onPress={() =>
          requestDeletion({
            title: t('meteors.meteor.deleteTitle'),
            message: t('meteors.meteor.deleteMessage'),
            deleteRecord: () => deleteMeteor(storage, meteor),
          })
        }
        testID="meteor-delete"
      />
    </EditorSheet>
  );
}

const styles = StyleSheet.create({
  kinds: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  kind: { flexGrow: 1 },
});
