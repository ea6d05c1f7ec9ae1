import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { CoverButton } from '../../components/CoverButton';
import { FigureCaption } from '../../components/FigureCaption';
import { useLanguage } from '../../i18n';
import { describeAzimuth } from '../../text/describeDirection';
import { applyOpacity, spacing, useTheme } from '../../theme';

import { createCourseFigure } from './darkSkyFigures';
import { StarField } from './StarField';
import { useNearestDarkArea } from './useNearestDarkArea';

/** The way into the dark-sky finder, led by Orion as a dark sky shows it. */
export function DarkSkyCard(): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const area = useNearestDarkArea();
  return (
    <Card style={[styles.card, { backgroundColor: colors.background }]}>
      <StarField skyDarkness="dark" style={styles.sky} />
      <LinearGradient
        colors={[colors.background, applyOpacity(colors.background, 0)]}
        start={{ x: 0, y: 0 }}
        end={{ x: 0.6, y: 0 }}
        style={styles.sky}
      />
      <CoverButton
        accessibilityLabel={t('darkSky.title')}
        onPress={() => navigation.navigate('DarkSky')}
        testID="dark-sky-card"
      />
      <View style={styles.text}>
        <AppText variant="overline">{t('darkSky.cardOverline')}</AppText>
        <AppText variant="subheading">{t('darkSky.title')}</AppText>
        {(!area || area.containsUser) && (
          <AppText variant="caption">
            {t(area ? 'darkSky.inside.title' : 'darkSky.searching')}
          </AppText>
        )}
      </View>
      {area && !area.containsUser && (
        <FigureCaption
          figure={createCourseFigure(area)}
          formatPhrase={(value) =>
            t('darkSky.course', { value, direction: describeAzimuth(area.bearingDeg, language) })
          }
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { minHeight: 132, justifyContent: 'flex-end' },
  sky: { position: 'absolute', top: 0, right: 0, bottom: 0, width: '62%' },
  text: { pointerEvents: 'none' },
});
