import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { createWindowFigure } from '../../astronomy/figures/tonightFigures';
import type { Sight } from '../../astronomy/tonight/sights';
import { AppText } from '../../components/AppText';
import { FigureValue } from '../../components/FigureValue';
import { RowGroup } from '../../components/Row';
import { Section } from '../../components/Section';
import { Touchable } from '../../components/Touchable';
import { findObject } from '../../state/findObject';
import { selectObject } from '../../state/skyStore';
import { describeAltitude, describeAzimuth } from '../../text/describeDirection';
import { capitalize } from '../../text/language';
import { spacing } from '../../theme';
import { ObjectPicture } from '../pictures';

import type { PlanViewProps } from './planView';
import { getSightName } from './sightText';
import { useWordingContext } from './useWordingContext';

const PICTURE_SIZE = 40;

export function HighlightList({
  title,
  sights,
  ...planProps
}: PlanViewProps & { title: string; sights: readonly Sight[] }): ReactElement | null {
  if (sights.length === 0) return null;
  return (
    <Section title={title}>
      <RowGroup>
        {sights.map((sight) => (
          <HighlightRow
            key={`${sight.kind} ${sight.objectId} ${sight.window.startMs}`}
            sight={sight}
            {...planProps}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

function HighlightRow({ sight, ...planProps }: PlanViewProps & { sight: Sight }): ReactElement {
  const { site, nowMs } = planProps;
  const wording = useWordingContext(planProps);
  const { t, language } = wording;
  const navigation = useNavigation();
  const name = getSightName(sight, wording);
  const { peak } = sight;
  const direction = capitalize(
    `${describeAzimuth(peak.azimuthDeg, language)}, ${describeAltitude(peak.altitudeDeg, language)}`,
    language,
  );
  const openDetails = (): void =>
    findObject(sight.objectId) ? selectObject(sight.objectId) : navigation.navigate('Passes');

  return (
    <View style={styles.row}>
      <Touchable
        accessibilityLabel={`${name}, ${direction}`}
        onPress={openDetails}
        style={styles.subject}
        testID="tonight-highlight"
      >
        <ObjectPicture
          objectId={sight.objectId}
          size={PICTURE_SIZE}
          timeMs={peak.timeMs}
          observer={site}
        />
        <View style={styles.text}>
          <AppText variant="rowTitle">{name}</AppText>
          <AppText variant="caption">{direction}</AppText>
        </View>
      </Touchable>
      <FigureValue
        figure={createWindowFigure(sight, site.timeZone)}
        formatPhrase={(time) => (peak.timeMs <= nowMs ? t('tonight.now') : time)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg, paddingRight: spacing.lg },
  subject: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.lg,
    paddingVertical: spacing.sm + 2,
  },
  text: { flex: 1, gap: 2 },
});
