import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { DarkSiteCourse } from '../../astronomy/darkSky';
import { estimateSkyDarkness } from '../../catalog/nightLights';
import { MarkerSummary } from '../../components/MarkerSummary';
import { radii } from '../../theme';

import { CourseFigure } from './CourseFigure';
import { StarField } from './StarField';
import { useSiteCaption } from './useSiteCaption';

/** The map's card for a listed site. */
export function DarkSiteCard({ darkSite }: { darkSite: DarkSiteCourse }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const skyDarkness = estimateSkyDarkness(darkSite.latitudeDeg, darkSite.longitudeDeg);
  return (
    <MarkerSummary
      overline={useSiteCaption(darkSite)}
      title={darkSite.name}
      picture={<StarField skyDarkness={skyDarkness} style={styles.picture} />}
      action={{
        label: t('darkSky.planVisit'),
        onPress: () => navigation.navigate('DarkSite', { name: darkSite.name }),
      }}
    >
      <CourseFigure destination={darkSite} />
    </MarkerSummary>
  );
}

const styles = StyleSheet.create({
  picture: { width: 48, height: 48, overflow: 'hidden', borderRadius: radii.input },
});
