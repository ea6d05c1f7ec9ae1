import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { DeepSpaceLink } from '../../api/liveSchemas';
import { SPEED_OF_LIGHT_KM_PER_S } from '../../astronomy/units';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { FigureValue } from '../../components/FigureValue';
import { Icon } from '../../components/Icon';
import { RowGroup } from '../../components/Row';
import { Section } from '../../components/Section';
import { spacing } from '../../theme';

import { DISHES_ASPECT_RATIO, DishesDrawing } from './DishesDrawing';
import { LiveContent } from './LiveContent';
import { LiveNote } from './LiveNote';
import { DEEP_SPACE_STATIONS } from './deepSpaceStations';
import { useDeepSpaceNetwork } from './liveHooks';
import { DISH_METHOD, SIGNAL_TIME_METHOD } from './liveMethods';

const ACTIVITY_ICONS = {
  both: 'swap-vertical',
  sending: 'arrow-up',
  receiving: 'arrow-down',
} as const;

/** The content of the deep-space link screen. */
export function DeepSpaceLinks(): ReactElement {
  const { t } = useTranslation();
  return (
    <LiveContent
      live={useDeepSpaceNetwork()}
      subject="deepSpace"
      renderData={(live) => (
        <>
          <Card isLead style={styles.hero}>
            <View style={styles.drawing}>
              <DishesDrawing links={live.data.links} showsLabels />
            </View>
            <View style={styles.summary}>
              <AppText variant="subheading" role="heading" testID="deep-space-summary">
                {live.data.links.length > 0
                  ? t('live.deepSpace.count', { count: live.data.links.length })
                  : t('live.deepSpace.quiet')}
              </AppText>
              <AppText variant="label">{t('live.deepSpace.intro')}</AppText>
              <LiveNote live={live} />
            </View>
          </Card>
          {DEEP_SPACE_STATIONS.map(({ id, name }) => (
            // The names are not Turkish, so they are upper-cased without the dotted İ.
            <Section
              key={id}
              title={`${name.toUpperCase()} · ${t(`live.deepSpace.regions.${id}`)}`}
            >
              <StationLinks links={live.data.links.filter(({ stationId }) => stationId === id)} />
            </Section>
          ))}
        </>
      )}
    />
  );
}

function StationLinks({ links }: { links: DeepSpaceLink[] }): ReactElement {
  const { t } = useTranslation();
  if (links.length === 0) return <AppText variant="label">{t('live.deepSpace.idle')}</AppText>;
  return (
    <RowGroup>
      {links.map((link) => (
        <LinkRow key={link.craftCode} link={link} />
      ))}
    </RowGroup>
  );
}

function LinkRow({ link }: { link: DeepSpaceLink }): ReactElement {
  const { t } = useTranslation();
  const { craftName, craftCode, distanceKm, downlinkBitsPerSec, isSending, isReceiving } = link;
  const activity = isSending && isReceiving ? 'both' : isSending ? 'sending' : 'receiving';

  return (
    <View style={styles.link} testID="deep-space-link">
      <Icon name={ACTIVITY_ICONS[activity]} color="accent" />
      <View style={styles.linkText}>
        <AppText variant="cardTitle">{craftName}</AppText>
        <AppText variant="caption">
          {craftCode} · {t(`live.deepSpace.${activity}`)}
        </AppText>
        <View style={styles.figures}>
          {distanceKm !== null && (
            <>
              <FigureValue
                variant="label"
                figure={{
                  unit: 'kilometers',
                  value: distanceKm,
                  caption: { en: `from Earth to ${craftName}`, tr: `Dünya ile ${craftName} arası` },
                  method: DISH_METHOD,
                }}
                formatPhrase={(value) => t('live.deepSpace.away', { value })}
              />
              <FigureValue
                variant="label"
                figure={{
                  unit: 'seconds',
                  value: distanceKm / SPEED_OF_LIGHT_KM_PER_S,
                  caption: {
                    en: 'for its signal to reach Earth',
                    tr: 'sinyalinin Dünya’ya ulaşma süresi',
                  },
                  method: SIGNAL_TIME_METHOD,
                }}
                formatPhrase={(value) => t('live.deepSpace.signalTime', { value })}
              />
            </>
          )}
          {downlinkBitsPerSec !== null && (
            <FigureValue
              variant="label"
              figure={{
                unit: 'count',
                value: downlinkBitsPerSec,
                caption: { en: 'bits a second arrive from it', tr: 'bit her saniye ondan geliyor' },
                method: DISH_METHOD,
              }}
              formatPhrase={(value) => t('live.deepSpace.dataRate', { value })}
            />
          )}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { padding: 0 },
  drawing: { aspectRatio: DISHES_ASPECT_RATIO },
  summary: { gap: spacing.xs, padding: spacing.lg },
  link: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  linkText: { flex: 1, gap: 2 },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.lg,
    rowGap: spacing.sm,
    marginTop: spacing.xs,
  },
});
