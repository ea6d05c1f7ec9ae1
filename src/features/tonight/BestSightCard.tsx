import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import {
  createSightPositionFigure,
  createWindowFigure,
} from '../../astronomy/figures/tonightFigures';
import { findLookPoint } from '../../astronomy/tonight/lookPoint';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { FigureValue } from '../../components/FigureValue';
import { useObject } from '../../state/findObject';
import { startGuidance } from '../../state/skyStore';
import { useQuantityFormatter } from '../../state/useQuantityFormatter';
import { describeWhereToLook } from '../../text/describeDirection';
import { formatTime } from '../../text/formatDateTime';
import { spacing } from '../../theme';
import { ObjectPicture } from '../pictures';

import { AltitudeChart } from './AltitudeChart';
import type { PlanViewProps } from './planView';
import { describeGuideAction, describeWindow, getSightName } from './sightText';
import { useWordingContext } from './useWordingContext';

const PICTURE_WIDTH_FRACTION = 0.28;
const MAX_PICTURE_SIZE = 120;

export function BestSightCard(props: PlanViewProps): ReactElement {
  const { plan, nowMs, site } = props;
  const { bestSight } = plan;
  const wording = useWordingContext(props);
  const { t, language } = wording;
  const navigation = useNavigation();
  const formatQuantity = useQuantityFormatter();
  const pictureSize = Math.min(
    Math.round(useWindowDimensions().width * PICTURE_WIDTH_FRACTION),
    MAX_PICTURE_SIZE,
  );
  const canGuide = useObject(bestSight.objectId) !== undefined;

  const lookPoint = findLookPoint(plan, nowMs, site);
  const whereToLook = describeWhereToLook(lookPoint, language);
  const azimuth = formatQuantity({
    unit: 'degrees',
    value: Math.round(lookPoint.azimuthDeg) % 360,
  });

  return (
    <Card isLead style={styles.card}>
      <View style={styles.top}>
        <View style={styles.text}>
          <AppText variant="overline">
            {t(plan.isOvercast ? 'tonight.ifItClears' : 'tonight.bestSight')}
          </AppText>
          <AppText variant="heading" role="heading" testID="tonight-best-sight">
            {getSightName(bestSight, wording)}
          </AppText>
          <AppText color="textPrimary">
            {lookPoint.timeMs === nowMs
              ? whereToLook
              : t('tonight.lookAt', {
                  whereToLook,
                  time: formatTime(lookPoint.timeMs, site.timeZone),
                })}
          </AppText>
          <FigureValue
            variant="label"
            figure={createSightPositionFigure(bestSight, lookPoint)}
            formatPhrase={(altitude) => t('tonight.angles', { altitude, azimuth })}
            testID="tonight-position"
          />
          <FigureValue
            variant="label"
            figure={createWindowFigure(bestSight, site.timeZone)}
            formatPhrase={() => describeWindow(bestSight, wording)}
            testID="tonight-window"
          />
        </View>
        <ObjectPicture
          objectId={bestSight.objectId}
          size={pictureSize}
          timeMs={bestSight.peak.timeMs}
          observer={site}
        />
      </View>
      {plan.isOvercast && <AppText variant="label">{t('tonight.overcast')}</AppText>}
      {bestSight.kind === 'shower' && <AppText variant="label">{t('tonight.showerTip')}</AppText>}
      {plan.track.length > 0 && <AltitudeChart {...props} />}
      {canGuide ? (
        <Button
          icon="navigate-outline"
          label={describeGuideAction(bestSight, wording)}
          onPress={() => startGuidance(bestSight.objectId)}
          testID="tonight-guide"
        />
      ) : (
        <Button
          icon="rocket-outline"
          label={t('tonight.seePass')}
          onPress={() => navigation.navigate('Passes')}
          testID="tonight-passes"
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  top: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1, alignItems: 'flex-start', gap: 3 },
});
