import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { type DarkSiteCourse, listDarkSitesByDistance } from '../../astronomy/darkSky';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { CoverButton } from '../../components/CoverButton';
import { FigureCaption } from '../../components/FigureCaption';
import { Icon } from '../../components/Icon';
import { RowGroup } from '../../components/Row';
import { Section } from '../../components/Section';
import { useLanguage } from '../../i18n';
import { useSite } from '../../state/siteStore';
import { abbreviateAzimuth } from '../../text/describeDirection';
import { defineStyles, radii, spacing } from '../../theme';

import { createCourseFigure } from './darkSkyFigures';
import { useSiteCaption } from './useSiteCaption';

const PAGE_SIZE = 8;

export function DarkSiteList(): ReactElement {
  const { t } = useTranslation();
  const sites = listDarkSitesByDistance(useSite());
  const [shownCount, setShownCount] = useState(PAGE_SIZE);
  return (
    <Section title={t('darkSky.sites.title')}>
      <RowGroup>
        {sites.slice(0, shownCount).map((site) => (
          <DarkSiteRow key={site.name} site={site} />
        ))}
      </RowGroup>
      {shownCount < sites.length && (
        <Button
          variant="text"
          label={t('darkSky.sites.more')}
          onPress={() => setShownCount(shownCount + 2 * PAGE_SIZE)}
          testID="more-dark-sites"
        />
      )}
    </Section>
  );
}

function DarkSiteRow({ site }: { site: DarkSiteCourse }): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const caption = useSiteCaption(site);
  const direction = abbreviateAzimuth(site.bearingDeg, useLanguage());
  return (
    <View style={styles.row}>
      <CoverButton
        accessibilityLabel={`${site.name}, ${caption}`}
        onPress={() => navigation.navigate('DarkSite', { name: site.name })}
        testID="dark-site-row"
      />
      <View style={[styles.compass, { transform: [{ rotate: `${site.bearingDeg}deg` }] }]}>
        <Icon name="arrow-up" size={16} color="accent" />
      </View>
      <View style={styles.text}>
        <View style={styles.titleRow}>
          <View style={styles.passive} aria-hidden>
            <AppText variant="rowTitle">{site.name}</AppText>
          </View>
          <FigureCaption
            variant="label"
            figure={createCourseFigure(site)}
            formatPhrase={(value) => `${value} ${direction}`}
          />
        </View>
        <View style={styles.passive} aria-hidden>
          <AppText variant="caption">{caption}</AppText>
        </View>
      </View>
    </View>
  );
}

const useStyles = defineStyles((colors) => ({
  row: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  compass: {
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    borderWidth: 1,
    borderColor: colors.borderAccent,
    pointerEvents: 'none',
  },
  text: { flex: 1, gap: 2, pointerEvents: 'box-none' },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    pointerEvents: 'box-none',
  },
  passive: { flexShrink: 1, pointerEvents: 'none' },
}));
