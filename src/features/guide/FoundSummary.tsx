import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { createPhotonFigure } from '../../astronomy/figures/brightnessFigures';
import type { ObjectPosition, SkyTarget } from '../../astronomy/objectPosition';
import type { Site } from '../../astronomy/observer';
import { getObjectFacts } from '../../catalog/facts/objectFacts';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { FigureValue } from '../../components/FigureValue';
import { useLanguage } from '../../i18n';
import { useSkyStore } from '../../state/skyStore';
import { spacing } from '../../theme';
import { ObjectPicture } from '../pictures';

import { StopButton } from './StopButton';

interface FoundSummaryProps {
  target: SkyTarget;
  position: ObjectPosition;
  timeMs: number;
  site: Site;
  isNow: boolean;
}

export function FoundSummary({
  target,
  position,
  timeMs,
  site,
  isNow,
}: FoundSummaryProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  // No photon arrives from the sky of another moment.
  const photonFigure = isNow ? createPhotonFigure(target, position) : null;

  return (
    <View style={styles.summary} testID="guide-found">
      <View style={styles.header}>
        <ObjectPicture objectId={target.id} size={48} timeMs={timeMs} observer={site} />
        <View style={styles.titles}>
          <AppText variant="overline">{t('guide.found')}</AppText>
          <AppText variant="subheading">{target.name[language]}</AppText>
        </View>
        <StopButton />
      </View>
      {photonFigure ? (
        <View style={styles.photons}>
          <FigureValue
            figure={photonFigure}
            variant="heading"
            color="accentHighlight"
            showsProvenanceWord
            testID="guide-photons"
          />
          <AppText variant="prose">{t('guide.photons')}</AppText>
        </View>
      ) : (
        <AppText variant="prose">{getObjectFacts(target, timeMs)[0].text[language]}</AppText>
      )}
      <Button
        variant="secondary"
        label={t('guide.details')}
        onPress={() => useSkyStore.setState({ guideTargetId: null, selectedObjectId: target.id })}
        testID="guide-details"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.sm, padding: spacing.xs + 2 },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titles: { flex: 1 },
  photons: { alignItems: 'flex-start' },
});
