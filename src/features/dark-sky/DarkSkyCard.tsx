import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { CoverButton } from '../../components/CoverButton';
import { FigureCaption } from '../../components/FigureCaption';
import { PictureCard } from '../../components/PictureCard';
import { useLanguage } from '../../i18n';
import { describeAzimuth } from '../../text/describeDirection';

import { StarField } from './StarField';
import { createCourseFigure } from './darkSkyFigures';
import { useNearestDarkArea } from './useNearestDarkArea';

/** The way into the dark-sky finder, led by Orion as a dark sky shows it. */
export function DarkSkyCard(): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useNavigation();
  const area = useNearestDarkArea();
  return (
    <PictureCard picture={<StarField skyDarkness="dark" style={StyleSheet.absoluteFill} />}>
      <CoverButton
        accessibilityLabel={t('darkSky.title')}
        onPress={() => navigation.navigate('DarkSky')}
        testID="dark-sky-card"
      />
      <View style={styles.text}>
        <AppText variant="overline">{t('darkSky.cardOverline')}</AppText>
        <AppText variant="subheading">{t('darkSky.title')}</AppText>
        {(!area || area.isDarkHere) && (
          <AppText variant="caption">
            {t(area ? 'darkSky.inside.title' : 'darkSky.searching')}
          </AppText>
        )}
      </View>
      {area && !area.isDarkHere && (
        <FigureCaption
          figure={createCourseFigure(area)}
          formatPhrase={(value) =>
            t('darkSky.course', { value, direction: describeAzimuth(area.bearingDeg, language) })
          }
        />
      )}
    </PictureCard>
  );
}

const styles = StyleSheet.create({ text: { pointerEvents: 'none' } });
