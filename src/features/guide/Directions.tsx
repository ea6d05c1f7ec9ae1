import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createTimeFigure, HORIZON_TIME_METHOD } from '../../astronomy/figures/positionFigures';
import { getNameInSentence } from '../../astronomy/figures/sentenceName';
import {
  isMovingObject,
  type ObjectPosition,
  type SkyTarget,
} from '../../astronomy/objectPosition';
import type { Site } from '../../astronomy/observer';
import { findRiseAndSet } from '../../astronomy/riseSet';
import { AppText } from '../../components/AppText';
import { FigureValue } from '../../components/FigureValue';
import { Icon, type IconName } from '../../components/Icon';
import { useLanguage } from '../../i18n';
import { defineStyles, radii, sizes, spacing } from '../../theme';

import { StopButton } from './StopButton';
import { WhereToLook } from './WhereToLook';
import type { Turn } from './guidance';
import { createSeparationFigure } from './separationFigure';
import type { GuideProgress } from './useGuideProgress';

const TURN_ICONS: Record<Turn, IconName> = {
  left: 'arrow-back',
  right: 'arrow-forward',
  up: 'arrow-up',
  down: 'arrow-down',
  around: 'return-down-back',
  steady: 'locate-outline',
};

interface DirectionsProps {
  target: SkyTarget;
  position: ObjectPosition;
  progress: GuideProgress | null;
  timeMs: number;
  site: Site;
}

export function Directions({
  target,
  position,
  progress,
  timeMs,
  site,
}: DirectionsProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const styles = useStyles();
  const turn = progress?.turn ?? 'steady';
  const instruction = progress
    ? t('guide.turnToward', {
        turn: t(`guide.turn.${turn}`),
        name: getNameInSentence(target, language),
        context: turn === 'steady' ? 'steady' : undefined,
      })
    : target.name[language];
  const title = position.isUp
    ? instruction
    : t('guide.belowHorizon', { name: target.name[language] });

  return (
    <View style={styles.row}>
      <View style={styles.arrow}>
        <Icon
          name={position.isUp ? TURN_ICONS[turn] : 'hourglass-outline'}
          size={18}
          color="accentHighlight"
        />
      </View>
      <View style={styles.text}>
        <AppText variant="rowTitle" testID="guide-instruction">
          {title}
        </AppText>
        {position.isUp ? (
          <WhereToLook target={target} position={position} variant="caption" />
        ) : (
          <RiseTime target={target} timeMs={timeMs} site={site} />
        )}
      </View>
      {progress && position.isUp && (
        <FigureValue
          figure={createSeparationFigure(target, progress.angleDeg)}
          variant="valueLarge"
          color="accentHighlight"
          testID="guide-angle"
        />
      )}
      <StopButton />
    </View>
  );
}

function RiseTime({
  target,
  timeMs,
  site,
}: Pick<DirectionsProps, 'target' | 'timeMs' | 'site'>): ReactElement {
  const { t } = useTranslation();
  const events = useMemo(
    () => (isMovingObject(target) ? null : findRiseAndSet(target, timeMs, site)),
    [target, timeMs, site],
  );
  if (events?.status !== 'crossesHorizon' || events.riseMs === null) {
    return (
      <AppText variant="caption">{t(events ? 'guide.doesNotRise' : 'guide.outOfSight')}</AppText>
    );
  }
  const caption = { en: 'when it next rises', tr: 'bir sonraki doğuşu' };
  return (
    <FigureValue
      figure={{
        ...createTimeFigure(events.riseMs, site.timeZone, caption, HORIZON_TIME_METHOD),
        objectId: target.id,
      }}
      formatPhrase={(value) => t('guide.risesAt', { value })}
      variant="caption"
      testID="guide-rise-time"
    />
  );
}

const useStyles = defineStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm + 2 },
  arrow: {
    width: sizes.roundButton,
    height: sizes.roundButton,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.accentFill,
  },
  text: { flex: 1, alignItems: 'flex-start' },
}));
