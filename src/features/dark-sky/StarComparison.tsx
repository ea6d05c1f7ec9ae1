import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { SkyDarkness } from '../../astronomy/skyBrightness';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { FigureValue } from '../../components/FigureValue';
import { Section } from '../../components/Section';
import { spacing } from '../../theme';

import { StarField } from './StarField';
import { createStarCountFigure, createStarGainFigure } from './darkSkyFigures';

interface StarComparisonProps {
  here: SkyDarkness;
  /** Omitted when the user is already under a dark sky. */
  there?: SkyDarkness;
}

export function StarComparison({ here, there }: StarComparisonProps): ReactElement {
  const { t } = useTranslation();
  const gainFigure = there && createStarGainFigure(here, there);
  return (
    <Section title={t('darkSky.stars.title')}>
      <View style={styles.panels}>
        <SkyPanel label={t('darkSky.stars.here')} skyDarkness={here} />
        {there && <SkyPanel label={t('darkSky.stars.there')} skyDarkness={there} />}
      </View>
      {gainFigure && gainFigure.value > 0 && (
        <FigureValue
          variant="prose"
          figure={gainFigure}
          formatPhrase={(value) => t('darkSky.stars.gain', { value })}
          testID="star-gain"
        />
      )}
      {gainFigure && gainFigure.value <= 0 && (
        <AppText variant="label">{t('darkSky.stars.noGain')}</AppText>
      )}
    </Section>
  );
}

function SkyPanel({
  label,
  skyDarkness,
}: {
  label: string;
  skyDarkness: SkyDarkness;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Card style={styles.panel}>
      <StarField skyDarkness={skyDarkness} style={styles.sky} />
      <View style={styles.caption}>
        <AppText variant="caption">{`${label} · ${t(`darkSky.darkness.${skyDarkness}`)}`}</AppText>
        <FigureValue
          figure={createStarCountFigure(skyDarkness)}
          formatPhrase={(value) => t('darkSky.stars.count', { value })}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  panels: { flexDirection: 'row', gap: spacing.sm },
  panel: { flex: 1, padding: 0 },
  sky: { height: 136 },
  caption: { gap: 2, padding: spacing.md },
});
