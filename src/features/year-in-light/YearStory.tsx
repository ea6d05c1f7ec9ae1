import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ProvenanceMark } from '../../components/ProvenanceMark';
import { useLanguage } from '../../i18n';
import { AppMention, StoryFrame, type StoryProps, StoryText } from '../poster';

import { YearWheel } from './YearWheel';
import { describeLightAge, listYearStatistics } from './describeYear';
import type { YearSummary } from './yearSummary';

/** Year in Light as a picture to share. It names no place. */
export function YearStory({
  summary,
  scale,
  onReady,
}: StoryProps & { summary: YearSummary }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { year, nights, farthest } = summary;
  useEffect(() => onReady?.(), [onReady]);

  return (
    <StoryFrame scale={scale}>
      <View style={[styles.column, { paddingVertical: 8 * scale }]}>
        <View>
          <StoryText scale={scale} variant="overline" fontSize={11} tracking={0.2}>
            {String(year)}
          </StoryText>
          <StoryText scale={scale} variant="title" fontSize={27}>
            {t('yearInLight.storyTitle')}
          </StoryText>
        </View>
        <YearWheel year={year} nights={nights} size={304 * scale}>
          <StoryText scale={scale} variant="figure" fontSize={48}>
            {nights.length}
          </StoryText>
          <StoryText scale={scale} variant="prose" fontSize={12.5}>
            {t('yearInLight.storyNights', { count: nights.length })}
          </StoryText>
        </YearWheel>
        <View style={styles.statistics}>
          {listYearStatistics(summary, language).map(({ value, label }) => (
            <View key={label} style={styles.statistic}>
              <StoryText scale={scale} variant="heading" fontSize={26}>
                {value}
              </StoryText>
              <StoryText scale={scale} variant="caption" fontSize={10}>
                {label}
              </StoryText>
            </View>
          ))}
        </View>
        {farthest && (
          <View style={styles.farthest}>
            <StoryText scale={scale} variant="overline" fontSize={9} tracking={0.2}>
              {t('yearInLight.storyOldestLight')}
            </StoryText>
            <View style={[styles.age, { gap: 6 * scale }]}>
              <StoryText scale={scale} variant="heading" fontSize={20}>
                {describeLightAge(farthest.distance, language)}
              </StoryText>
              <ProvenanceMark provenance={farthest.distance.method.provenance} size={12 * scale} />
            </View>
            <StoryText scale={scale} variant="prose" fontSize={13}>
              {farthest.object.name[language]}
            </StoryText>
          </View>
        )}
        <AppMention scale={scale} />
      </View>
    </StoryFrame>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, alignSelf: 'stretch', justifyContent: 'space-between' },
  statistics: { flexDirection: 'row' },
  statistic: { flex: 1 },
  farthest: { alignItems: 'center' },
  age: { flexDirection: 'row', alignItems: 'center' },
});
