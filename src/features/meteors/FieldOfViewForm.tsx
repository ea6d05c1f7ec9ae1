import { range } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { useLanguage } from '../../i18n';
import { useQuantityFormatter } from '../../state/useQuantityFormatter';
import { type MeteorLog, type SessionChanges, updateSession } from '../../storage/meteorRepository';
import { abbreviateAzimuth } from '../../text/describeDirection';
import { spacing } from '../../theme';

import { useLogWriter } from './useMeteorLog';

const ZENITH_DEG = 90;
const ALTITUDES_DEG = [30, 50, 70, ZENITH_DEG];
const AZIMUTHS_DEG = range(0, 360, 45);
const OBSTRUCTION_FRACTIONS = [0, 0.05, 0.1, 0.15, 0.2, 0.3, 0.4, 0.5];

/** Where the observer looked, and how much of that view was covered. */
export function FieldOfViewForm({ log }: { log: MeteorLog }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const formatQuantity = useQuantityFormatter();
  const writeLog = useLogWriter();
  const saveChanges = (changes: SessionChanges) =>
    writeLog((storage) => updateSession(storage, log.id, changes));

  return (
    <Card style={styles.card}>
      <ChipGroup
        title={t('meteors.report.altitude')}
        values={ALTITUDES_DEG}
        selectedValue={log.fieldAltitudeDeg}
        formatLabel={(value) =>
          value === ZENITH_DEG
            ? t('meteors.report.overhead')
            : formatQuantity({ unit: 'degrees', value })
        }
        onChange={(fieldAltitudeDeg) => saveChanges({ fieldAltitudeDeg })}
        testID="field-altitude"
      />
      {log.fieldAltitudeDeg !== ZENITH_DEG && (
        <ChipGroup
          title={t('meteors.report.azimuth')}
          values={AZIMUTHS_DEG}
          selectedValue={log.fieldAzimuthDeg}
          formatLabel={(value) => abbreviateAzimuth(value, language)}
          onChange={(fieldAzimuthDeg) => saveChanges({ fieldAzimuthDeg })}
          testID="field-azimuth"
        />
      )}
      <ChipGroup
        title={t('meteors.report.obstruction')}
        values={OBSTRUCTION_FRACTIONS}
        selectedValue={log.obstructionFraction}
        formatLabel={(value) => formatQuantity({ unit: 'fraction', value })}
        onChange={(obstructionFraction) => saveChanges({ obstructionFraction })}
        testID="field-obstruction"
      />
    </Card>
  );
}

interface ChipGroupProps {
  title: string;
  values: readonly number[];
  selectedValue: number;
  formatLabel: (value: number) => string;
  onChange: (value: number) => void;
  testID: string;
}

function ChipGroup({
  title,
  values,
  selectedValue,
  formatLabel,
  onChange,
  testID,
}: ChipGroupProps): ReactElement {
  return (
    <View style={styles.group}>
      <AppText variant="rowTitle">{title}</AppText>
      <View style={styles.chips} role="radiogroup" aria-label={title}>
        {values.map((value) => (
          <Chip
            key={value}
            label={formatLabel(value)}
            isSelected={value === selectedValue}
            onPress={() => onChange(value)}
            style={styles.chip}
            testID={`${testID}-${value}`}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  group: { gap: spacing.sm },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs + 2 },
  chip: { flexGrow: 1, flexBasis: '21%', paddingHorizontal: spacing.xs },
});
