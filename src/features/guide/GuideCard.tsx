import { type ReactElement, useEffect, useEffectEvent, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet } from 'react-native';

import { isNearSunByDay } from '../../astronomy/eyeSafety';
import { computeSkyFrame } from '../../astronomy/frames';
import {
  computePositionInFrame,
  isMovingObject,
  type SkyTarget,
} from '../../astronomy/objectPosition';
import { GlassPanel } from '../../components/GlassPanel';
import { InlineError } from '../../components/InlineError';
import { useBackButton } from '../../components/useBackButton';
import { useIsScreenVisible } from '../../components/useIsScreenVisible';
import { useObject } from '../../state/findObject';
import { stopGuidance } from '../../state/skyStore';
import { useSkyMoment } from '../../state/useSkyMoment';
import { radii, spacing } from '../../theme';

import { Directions } from './Directions';
import { FoundSummary } from './FoundSummary';
import { useGuidePings } from './useGuidePings';
import { useGuideProgress } from './useGuideProgress';
import { useSightingRecorder } from './useSightingRecorder';

/** The card under the sky during guidance: directions, and then what was found. */
export function GuideCard({ targetId }: { targetId: string }): ReactElement | null {
  const target = useObject(targetId);
  // A plane can land, and live data can be switched off.
  useEffect(() => {
    if (!target) stopGuidance();
  }, [target]);
  return target ? <TargetCard key={targetId} target={target} /> : null;
}

function TargetCard({ target }: { target: SkyTarget }): ReactElement {
  const { t } = useTranslation();
  const isVisible = useIsScreenVisible();
  const { timeMs, site } = useSkyMoment(isMovingObject(target) ? 1000 : undefined);
  const progress = useGuideProgress(target.id, isVisible);
  const recordSighting = useSightingRecorder();
  const [isFound, setIsFound] = useState(false);

  const { position, isNearSun } = useMemo(() => {
    const frame = computeSkyFrame(timeMs, site);
    const position = computePositionInFrame(target, frame);
    return { position, isNearSun: isNearSunByDay(position.direction, frame) };
  }, [target, timeMs, site]);

  if (!isFound && position.isUp && progress?.isOnTarget) setIsFound(true);

  const handleFound = useEffectEvent(() => recordSighting(target, position));
  useEffect(() => {
    if (isFound) handleFound();
  }, [isFound]);

  const turn = isFound ? undefined : progress?.turn;
  useEffect(() => {
    if (turn) AccessibilityInfo.announceForAccessibility(t(`guide.turn.${turn}`));
  }, [turn, t]);

  useGuidePings(isVisible && !isFound && position.isUp ? (progress?.angleDeg ?? null) : null);
  useBackButton(isVisible, stopGuidance);

  return (
    <GlassPanel style={styles.card} testID="guide-card">
      {isFound ? (
        <FoundSummary target={target} position={position} timeMs={timeMs} site={site} />
      ) : (
        <Directions
          target={target}
          position={position}
          progress={progress}
          timeMs={timeMs}
          site={site}
        />
      )}
      {isNearSun && <InlineError message={t('guide.sunWarning')} />}
    </GlassPanel>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.sm + 2, borderRadius: radii.sheet },
});
