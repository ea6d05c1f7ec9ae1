import { type ReactElement, useEffect, useEffectEvent, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet } from 'react-native';

import { isNearSunByDay } from '../../astronomy/eyeSafety';
import { computeSkyFrame } from '../../astronomy/frames';
import {
  computePositionInFrame,
  isMovingObject,
  type SkyTarget,
} from '../../astronomy/objectPosition';
import { AppText } from '../../components/AppText';
import { GlassPanel } from '../../components/GlassPanel';
import { InlineError } from '../../components/InlineError';
import { useBackButton } from '../../components/useBackButton';
import { useIsScreenVisible } from '../../components/useIsScreenVisible';
import { useObject } from '../../state/findObject';
import { stopGuidance, useSkyStore } from '../../state/skyStore';
import { useSkyMoment } from '../../state/useSkyMoment';
import { radii, spacing } from '../../theme';

import { DetailsButton } from './DetailsButton';
import { Directions } from './Directions';
import { StopButton } from './StopButton';
import { FoundSummary, OnScreenSummary } from './TargetSummary';
import { useGuidePings } from './useGuidePings';
import { useGuideProgress } from './useGuideProgress';
import { useSightingRecorder } from './useSightingRecorder';

/** The card under the sky during guidance: directions, and then what was found. */
export function GuideCard({ targetId }: { targetId: string }): ReactElement {
  const target = useObject(targetId);
  const fixedTimeMs = useSkyStore((sky) => sky.timeTravel?.timeMs);
  useBackButton(useIsScreenVisible(), stopGuidance);
  return target ? (
    <TargetCard key={`${targetId} ${fixedTimeMs}`} target={target} />
  ) : (
    <PendingTargetCard />
  );
}

/** A satellite or plane whose layer was off is loaded only once it is the target. */
function PendingTargetCard(): ReactElement {
  const { t } = useTranslation();
  return (
    <GlassPanel style={[styles.card, styles.pendingCard]} testID="guide-pending">
      <AppText variant="rowTitle" style={styles.pendingText}>
        {t('guide.locating')}
      </AppText>
      <StopButton />
    </GlassPanel>
  );
}

function TargetCard({ target }: { target: SkyTarget }): ReactElement {
  const { t } = useTranslation();
  const isVisible = useIsScreenVisible();
  const { timeMs, site, isNow } = useSkyMoment(isMovingObject(target) ? 1000 : undefined);
  const progress = useGuideProgress(target.id, isVisible);
  const recordSighting = useSightingRecorder();
  const isFound = useSkyStore((sky) => sky.isGuideTargetFound);
  const isFollowingSensors = useSkyStore((sky) => sky.isFollowingSensors);

  const { position, isNearSun } = useMemo(() => {
    const frame = computeSkyFrame(timeMs, site);
    const position = computePositionInFrame(target, frame);
    return { position, isNearSun: isNearSunByDay(position.direction, frame) };
  }, [target, timeMs, site]);

  const isOnTarget = position.isUp && progress?.isOnTarget === true;
  // A dragged view, or the sky of another moment, says nothing about where the user is looking.
  const isPointedAt = isOnTarget && isNow && isFollowingSensors;
  const isSightable = isNow && !isNearSun && !['spacecraft', 'invisible'].includes(target.kind);

  function markFound(): void {
    // A second tap can arrive before the first has rendered.
    if (useSkyStore.getState().isGuideTargetFound) return;
    useSkyStore.setState({ isGuideTargetFound: true });
    recordSighting(target, position);
  }

  const handlePointedAt = useEffectEvent(markFound);
  useEffect(() => {
    if (isPointedAt) handlePointedAt();
  }, [isPointedAt]);

  const steering = position.isUp && !isFound && !isOnTarget ? progress : null;
  const turn = steering?.turn;
  useEffect(() => {
    if (turn) AccessibilityInfo.announceForAccessibility(t(`guide.turn.${turn}`));
  }, [turn, t]);
  useGuidePings(steering?.angleDeg ?? null);

  function renderContent(): ReactElement {
    const props = { target, position, timeMs, site };
    if (isFound || isPointedAt) return <FoundSummary {...props} />;
    if (isOnTarget)
      return <OnScreenSummary {...props} onSighted={isSightable ? markFound : undefined} />;
    return (
      <>
        <Directions {...props} progress={progress} />
        {!position.isUp && <DetailsButton targetId={target.id} variant="text" />}
      </>
    );
  }

  return (
    <GlassPanel style={styles.card} testID="guide-card">
      {renderContent()}
      {isNearSun && (
        <InlineError
          message={t(target.kind === 'sun' ? 'objectSheet.sunWarning' : 'guide.sunWarning')}
        />
      )}
    </GlassPanel>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.sm + 2, borderRadius: radii.sheet },
  pendingCard: { flexDirection: 'row', alignItems: 'center' },
  pendingText: { flex: 1, paddingLeft: spacing.sm },
});
