import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import archiveSunPhoto from '../../../assets/live/sun.jpg';
import { SPACE_STATION_NORAD_ID } from '../../astronomy/satellites/orbitalElements';
import { getSatelliteId } from '../../astronomy/satellites/satelliteNames';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Photo } from '../../components/Photo';
import { Touchable } from '../../components/Touchable';
import type { LiveData } from '../../state/liveGuard';
import { useSite } from '../../state/siteStore';
import { formatTime } from '../../text/formatDateTime';
import { spacing, useTheme } from '../../theme';
import { LIVE_COLORS } from '../../theme/liveColors';
import { ObjectPicture } from '../pictures';

import { DishesDrawing } from './DishesDrawing';
import { LiveNote } from './LiveNote';
import { SkyPathDiagram } from './SkyPathDiagram';
import { describeMissingData } from './describeMissingData';
import { useDeepSpaceNetwork, useSunImage } from './liveHooks';
import { useDayFormatter } from './useDayFormatter';
import { useStationPasses } from './useSatellitePasses';

const PICTURE_HEIGHT = 116;
const PREVIEWED_PASS_COUNT = 3;

interface CardProps {
  style?: StyleProp<ViewStyle>;
}

interface LiveCardProps extends CardProps {
  route: 'Passes' | 'DeepSpaceLink' | 'Sun';
  title: string;
  live: LiveData<unknown>;
  /** What the data says, in a few words. */
  summary?: string;
  picture: ReactNode;
  pictureBackground: string;
  testID: string;
}

function LiveCard({
  route,
  title,
  live,
  summary,
  picture,
  pictureBackground,
  style,
  testID,
}: LiveCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const detail = describeMissingData(live.status, t) ?? summary;
  return (
    <Touchable
      accessibilityLabel={[title, detail].filter(Boolean).join(', ')}
      onPress={() => navigation.navigate(route)}
      style={style}
      testID={testID}
    >
      <Card style={styles.card}>
        <View style={[styles.picture, { backgroundColor: pictureBackground }]} aria-hidden>
          {picture}
        </View>
        <View style={styles.text}>
          <AppText variant="rowTitle">{title}</AppText>
          {detail !== undefined && (
            <AppText variant="label" color={live.data ? 'accent' : 'textSecondary'}>
              {detail}
            </AppText>
          )}
          <LiveNote live={live} />
        </View>
      </Card>
    </Touchable>
  );
}

/** Needs the screen's full width. */
export function PassesCard(): ReactElement {
  const { t } = useTranslation();
  const { adaptColor } = useTheme();
  const site = useSite();
  const { formatDay } = useDayFormatter();
  const live = useStationPasses();
  const passes = live.data?.passes.slice(0, PREVIEWED_PASS_COUNT) ?? [];
  const [pass] = passes;
  return (
    <LiveCard
      route="Passes"
      title={t('live.passes.title')}
      live={live}
      summary={
        pass
          ? `${formatDay(pass.startMs, 'short')} ${formatTime(pass.startMs, site.timeZone)}`
          : t('live.passes.noneThisWeek')
      }
      picture={
        pass ? (
          passes.map((preview) => (
            <SkyPathDiagram
              key={preview.startMs}
              pass={preview}
              size={PICTURE_HEIGHT - spacing.xxl}
              showsCompass={false}
            />
          ))
        ) : (
          <ObjectPicture
            objectId={getSatelliteId(SPACE_STATION_NORAD_ID)}
            size={PICTURE_HEIGHT}
            timeMs={0}
            observer={site}
          />
        )
      }
      pictureBackground={adaptColor(LIVE_COLORS.zenith)}
      testID="passes-card"
    />
  );
}

export function DeepSpaceLinkCard({ style }: CardProps): ReactElement {
  const { t } = useTranslation();
  const { adaptColor } = useTheme();
  const live = useDeepSpaceNetwork();
  const links = live.data?.links ?? [];
  return (
    <LiveCard
      route="DeepSpaceLink"
      title={t('live.deepSpace.title')}
      live={live}
      summary={
        links.length > 0
          ? t('live.deepSpace.count', { count: links.length })
          : t('live.deepSpace.quiet')
      }
      picture={<DishesDrawing links={links} />}
      pictureBackground={adaptColor(LIVE_COLORS.zenith)}
      style={style}
      testID="deep-space-card"
    />
  );
}

/** Shows an archive photograph until a recent picture is available. */
export function SunCard({ style }: CardProps): ReactElement {
  const { t } = useTranslation();
  const live = useSunImage();
  return (
    <LiveCard
      route="Sun"
      title={t('live.sun.title')}
      live={live}
      summary={t('live.sun.overline')}
      picture={
        <Photo
          source={live.data ? { uri: live.data.uri } : archiveSunPhoto}
          contentFit="contain"
          cachePolicy="memory"
          style={StyleSheet.absoluteFill}
        />
      }
      pictureBackground={LIVE_COLORS.space}
      style={style}
      testID="sun-card"
    />
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, padding: 0 },
  picture: {
    height: PICTURE_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-evenly',
  },
  text: { gap: 2, padding: spacing.md },
});
