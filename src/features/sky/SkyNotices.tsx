import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Svg, { Circle, Path } from 'react-native-svg';

import { Notice } from '../../components/Notice';
import { useLanguage } from '../../i18n';
import { useSite, useSiteStore } from '../../state/siteStore';
import { setTimeTravel, useSkyStore } from '../../state/skyStore';
import { formatDate } from '../../text/formatDateTime';
import { useTheme } from '../../theme';

import { closePanel, useSkyViewStore } from './skyViewStore';

/** Says so whenever the view may not be the sky that the phone points at. */
export function SkyNotices(): ReactElement {
  const { t } = useTranslation();
  const isNow = useSkyStore((sky) => sky.timeTravel === null);
  const isFollowingSensors = useSkyStore((sky) => sky.isFollowingSensors);
  const isCompassDisturbed = useSkyViewStore((view) => view.isCompassDisturbed);
  const lacksSensors = useSkyViewStore((view) => view.sensorStatus === 'unavailable');
  const isPositionOld = useSiteStore((state) => state.origin === 'lastKnown');

  return (
    <>
      <TimeTravelNotice />
      {isNow && isPositionOld && (
        <Notice
          drawing="location-outline"
          message={t('sky.notices.lastKnown')}
          testID="last-known-notice"
        />
      )}
      {isNow && lacksSensors && (
        <Notice
          drawing="hand-left-outline"
          message={t('sky.notices.noSensors')}
          testID="sensors-notice"
        />
      )}
      {isFollowingSensors && isCompassDisturbed && (
        <Notice
          drawing={<FigureEight />}
          message={t('sky.notices.calibrate')}
          testID="compass-notice"
        />
      )}
    </>
  );
}

function TimeTravelNotice(): ReactElement | null {
  const { t } = useTranslation();
  const language = useLanguage();
  const ownSite = useSite();
  const timeTravel = useSkyStore((sky) => sky.timeTravel);
  if (!timeTravel) return null;

  const date = formatDate(timeTravel.timeMs, (timeTravel.site ?? ownSite).timeZone, language);
  const details = [timeTravel.title ?? t('sky.time.notNow'), date];
  if (timeTravel.isTimeUnknown) details.push(t('poster.timeUnknown'));

  function returnToNow(): void {
    closePanel();
    setTimeTravel(null);
  }

  return (
    <Notice
      drawing="hourglass-outline"
      message={details.join(' · ')}
      action={{ label: t('sky.time.backToNow'), onPress: returnToNow, testID: 'return-to-now' }}
      testID="time-travel-notice"
    />
  );
}

function FigureEight(): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg width={40} height={22} viewBox="0 0 40 22" aria-hidden>
      <Path
        d="M20 11C15 3 3 2 3 11s12 8 17 0 17-9 17 0-12 8-17 0Z"
        fill="none"
        stroke={colors.accent}
        strokeWidth={1.4}
      />
      <Circle cx={31} cy={4.8} r={2.6} fill={colors.accentHighlight} />
    </Svg>
  );
}
