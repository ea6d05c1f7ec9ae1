import { useNavigation } from '@react-navigation/native';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { DividedColumns } from '../../components/DividedColumns';
import { FigureValue } from '../../components/FigureValue';
import { PictureCard } from '../../components/PictureCard';
import { Row, RowGroup } from '../../components/Row';
import { useOpenSky } from '../../components/useOpenSky';
import { useLanguage } from '../../i18n';
import { useSite } from '../../state/siteStore';
import { formatDate } from '../../text/formatDateTime';
import { spacing, useTheme } from '../../theme';
import { keepsakeColors } from '../../theme/keepsakeColors';
import { ObjectPhoto, ObjectPicture } from '../pictures';

import { YearWheel } from './YearWheel';
import { describeLightAge, describeYear, listYearStatistics } from './describeYear';
import type { YearSummary } from './yearSummary';

const MAX_WHEEL_SIZE = 420;

export function YearDetails({ summary }: { summary: YearSummary }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useNavigation();
  const openSky = useOpenSky();
  const site = useSite();
  const wheelSize = Math.min(useWindowDimensions().width - 2 * spacing.screen, MAX_WHEEL_SIZE);
  const { year, nights, farthest } = summary;
  const pictureTimeMs = farthest?.sighting.timeMs ?? Date.UTC(year, 0);

  return (
    <>
      <YearWheel year={year} nights={nights} size={wheelSize}>
        {nights.length > 0 && (
          <AppText
            variant="figure"
            color="textPrimary"
            allowFontScaling={false}
            style={styles.nightCount}
            testID="year-night-count"
          >
            {nights.length}
          </AppText>
        )}
        <AppText variant="prose" maxFontSizeMultiplier={1.1} isCentered style={styles.hubText}>
          {nights.length > 0
            ? t('yearInLight.nightsLookedUp', { count: nights.length })
            : t('yearInLight.emptyHub')}
        </AppText>
      </YearWheel>
      <WheelLegend />
      <AppText variant="prose" isCentered>
        {describeYear(summary, language)}
      </AppText>
      {nights.length === 0 ? (
        <Button
          label={t('yearInLight.findSomething')}
          icon="compass-outline"
          onPress={openSky}
          testID="year-first-day"
        />
      ) : (
        <DividedColumns>
          {listYearStatistics(summary, language).map(({ objectId, value, label }) => (
            <Fragment key={label}>
              <ObjectPicture objectId={objectId} size={44} timeMs={pictureTimeMs} observer={site} />
              <AppText variant="heading">{value}</AppText>
              <AppText variant="caption" isCentered>
                {label}
              </AppText>
            </Fragment>
          ))}
        </DividedColumns>
      )}
      {farthest && <OldestLightCard {...farthest} />}
      {summary.objectCount > 0 && (
        <RowGroup>
          <Row
            icon="list-outline"
            title={t('yearInLight.sightings.title')}
            onPress={() => navigation.navigate('Sightings', { year })}
            testID="year-sightings"
          />
        </RowGroup>
      )}
    </>
  );
}

function WheelLegend(): ReactElement {
  const { t } = useTranslation();
  const { colors, adaptColor } = useTheme();

  return (
    <View style={styles.legend}>
      <View style={styles.legendItem}>
        <Svg width={18} height={10} aria-hidden>
          <Path d="M0 5H14" stroke={colors.accent} />
          <Circle cx={14} cy={5} r={2.2} fill={colors.accentHighlight} />
        </Svg>
        <AppText variant="caption">{t('yearInLight.legend.nights')}</AppText>
      </View>
      <View style={styles.legendItem}>
        <Svg width={18} height={10} aria-hidden>
          <Path
            d="M1 0V10M5 0V10M9 0V10M13 0V10M17 0V10"
            stroke={adaptColor(keepsakeColors.moonlight)}
          />
        </Svg>
        <AppText variant="caption">{t('yearInLight.legend.moonlight')}</AppText>
      </View>
    </View>
  );
}

function OldestLightCard({
  object,
  distance,
  sighting,
}: NonNullable<YearSummary['farthest']>): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const site = useSite();
  const date = formatDate(sighting.timeMs, sighting.timeZone, language, 'dayLongMonth');

  return (
    <PictureCard
      picture={
        <>
          <View style={styles.drawing}>
            <ObjectPicture
              objectId={object.id}
              size={96}
              timeMs={sighting.timeMs}
              observer={site}
            />
          </View>
          <ObjectPhoto objectId={object.id} style={StyleSheet.absoluteFill} />
        </>
      }
    >
      <AppText variant="overline">{t('yearInLight.oldestLight')}</AppText>
      <FigureValue
        figure={distance}
        variant="heading"
        formatPhrase={() => describeLightAge(distance, language)}
        style={styles.lightAge}
      />
      <AppText variant="label" color="textSecondary" style={styles.origin}>
        {`${object.name[language]}\n${t('yearInLight.found', { date, town: sighting.townName })}`}
      </AppText>
    </PictureCard>
  );
}

const styles = StyleSheet.create({
  nightCount: { fontSize: 60, lineHeight: 68 },
  hubText: { lineHeight: 20 },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.xl,
    marginTop: -spacing.sm,
  },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  drawing: { marginRight: spacing.md },
  lightAge: { alignSelf: 'flex-start' },
  origin: { maxWidth: '68%' },
});
