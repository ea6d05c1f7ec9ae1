import type { ReactElement } from 'react';
import { View } from 'react-native';

import { isNearSunByDay } from '../../astronomy/eyeSafety';
import { createPhotonFigure } from '../../astronomy/figures/brightnessFigures';
import { computeSkyFrame } from '../../astronomy/frames';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { FigureValue } from '../../components/FigureValue';
import { Icon, type IconName } from '../../components/Icon';
import { useQuantityFormatter } from '../../state/useQuantityFormatter';
import { applyOpacity, defineStyles, spacing } from '../../theme';

import type { ObjectView } from './objectView';

/** The photons that reach the eye, or the reason that none do. */
export function LightCard({ view }: { view: ObjectView }): ReactElement | null {
  const styles = useStyles();
  const formatQuantity = useQuantityFormatter();
  const { target, position, isNow, t } = view;
  const photons = createPhotonFigure(target, position);

  if (photons) {
    const count = formatQuantity(photons);
    return (
      <Card isLead style={styles.photonCard} testID="object-photons">
        <View style={styles.countRow}>
          <AppText variant="title" color="accentHighlight" style={styles.count}>
            {count}
          </AppText>
          <FigureValue
            figure={photons}
            formatPhrase={() => ''}
            showsProvenanceWord
            testID="object-photons-mark"
          />
        </View>
        <AppText variant="prose" color="textBody">
          {t(isNow ? 'objectSheet.photons' : 'objectSheet.photonsThen')}
        </AppText>
      </Card>
    );
  }
  if (target.kind === 'spacecraft' || target.kind === 'invisible')
    return <Notice icon="eye-off-outline" message={t('objectSheet.invisible')} />;
  if (!position.isUp && position.magnitude !== null)
    return <Notice icon="earth-outline" message={t('objectSheet.belowHorizon')} />;
  if (target.kind === 'galileanMoon')
    return <Notice icon="moon-outline" message={t('objectSheet.hiddenByJupiter')} />;
  return null;
}

export function isUnsafeToLookAt({ target, position, timeMs, site }: ObjectView): boolean {
  return (
    target.kind === 'sun' ||
    (position.isUp && isNearSunByDay(position.direction, computeSkyFrame(timeMs, site)))
  );
}

export function EyeSafetyWarning({ view: { target, t } }: { view: ObjectView }): ReactElement {
  return (
    <Notice
      isWarning
      icon="warning-outline"
      message={t(target.kind === 'sun' ? 'objectSheet.sunWarning' : 'objectSheet.nearSunWarning')}
    />
  );
}

function Notice({
  icon,
  message,
  isWarning,
}: {
  icon: IconName;
  message: string;
  isWarning?: boolean;
}): ReactElement {
  const styles = useStyles();
  return (
    <Card
      isLead
      style={[styles.notice, isWarning && styles.warning]}
      role={isWarning ? 'alert' : undefined}
    >
      <Icon name={icon} size={24} color={isWarning ? 'warning' : 'accent'} />
      <AppText variant="label" color="textPrimary" style={styles.message}>
        {message}
      </AppText>
    </Card>
  );
}

const useStyles = defineStyles((colors) => ({
  photonCard: { paddingVertical: spacing.sm + 2 },
  countRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  count: { flexShrink: 1 },
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  warning: {
    borderColor: applyOpacity(colors.warning, 0.6),
    backgroundColor: applyOpacity(colors.warning, 0.1),
  },
  message: { flex: 1 },
}));
