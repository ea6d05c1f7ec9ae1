import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { computeBodyState } from '../../astronomy/bodies';
import { createIlluminationFigure } from '../../astronomy/figures/positionFigures';
import { computeSkyFrame } from '../../astronomy/frames';
import { getMoonPhaseName } from '../../astronomy/moonPhase';
import type { Observer } from '../../astronomy/observer';
import { AppText } from '../../components/AppText';
import { FigureValue } from '../../components/FigureValue';
import { useLanguage } from '../../i18n';
import { MOON_PHASE_NAMES } from '../../text/moonPhaseNames';
import { spacing } from '../../theme';
import { ObjectPicture } from '../pictures';

const PICTURE_SIZE = 56;

export function MoonSummary({
  timeMs,
  observer,
}: {
  timeMs: number;
  observer: Observer;
}): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { illuminatedFraction } = computeBodyState('moon', computeSkyFrame(timeMs, observer));
  return (
    <View style={styles.row}>
      <ObjectPicture objectId="moon" size={PICTURE_SIZE} timeMs={timeMs} observer={observer} />
      <View style={styles.text}>
        <AppText variant="subheading">
          {MOON_PHASE_NAMES[getMoonPhaseName(timeMs)][language]}
        </AppText>
        <FigureValue
          variant="label"
          figure={createIlluminationFigure('moon', illuminatedFraction)}
          formatPhrase={(value) => t('tonight.times.lit', { value })}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1, alignItems: 'flex-start', gap: 2 },
});
