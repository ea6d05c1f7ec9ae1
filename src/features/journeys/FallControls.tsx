import Slider from '@react-native-community/slider';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import {
  createClockRatioFigure,
  createHorizonDistanceFigure,
} from '../../astronomy/figures/blackHoleFigures';
import { AppText } from '../../components/AppText';
import { FigureValue } from '../../components/FigureValue';
import { GlassPanel } from '../../components/GlassPanel';
import { useLanguage } from '../../i18n';
import { useQuantityFormatter } from '../../state/useQuantityFormatter';
import { formatNumber } from '../../text/formatNumber';
import { defineStyles, radii, sizes, spacing, useTheme } from '../../theme';

import { JourneyAction } from './JourneyAction';
import { computeDistance, type FallController } from './fallController';

const SLIDER_STEP_COUNT = 200;
const ACTION_ICONS = { pause: 'pause', play: 'play', replay: 'refresh' } as const;

/** The play button, the clock ratio and the distance slider. */
export function FallControls({ controller }: { controller: FallController }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const language = useLanguage();
  const formatQuantity = useQuantityFormatter();
  const { progress, isFalling } = useStore(controller.store);
  // The thumb leads during a drag: a value that React sent back late would pull it about.
  const [dragStartValue, setDragStartValue] = useState<number | null>(null);

  const distance = computeDistance(progress);
  const clockRatio = createClockRatioFigure(distance);
  const distanceFigure = createHorizonDistanceFigure(distance);
  const describeDistance = (value: string) => t('journeys.blackHole.horizonRadii', { value });
  const sliderValue = Math.round(progress * SLIDER_STEP_COUNT);
  const action = isFalling ? 'pause' : progress < 1 ? 'play' : 'replay';

  return (
    <>
      <JourneyAction
        icon={ACTION_ICONS[action]}
        label={t(`journeys.blackHole.${action}`)}
        onPress={isFalling ? controller.pause : controller.play}
        testID={`fall-${action}`}
      />
      <GlassPanel style={styles.panel}>
        <View style={styles.row}>
          <AppText variant="overline">{t('journeys.blackHole.clockRatio')}</AppText>
          <FigureValue
            figure={clockRatio}
            formatPhrase={() => ''}
            showsProvenanceWord
            testID="clock-ratio-mark"
          />
        </View>
        <View style={styles.readout}>
          <AppText
            variant="figure"
            allowFontScaling={false}
            style={styles.ratio}
            testID="clock-ratio"
          >
            {formatQuantity(clockRatio)}
          </AppText>
          <AppText variant="label" style={styles.explanation}>
            {t('journeys.blackHole.hourAtHome', {
              minutes: formatNumber(60 * clockRatio.value, language, 1),
            })}
          </AppText>
        </View>
        <View style={styles.row}>
          <AppText>{t('journeys.blackHole.distance')}</AppText>
          <FigureValue
            figure={distanceFigure}
            formatPhrase={describeDistance}
            testID="fall-distance"
          />
        </View>
        <Slider
          aria-label={t('journeys.blackHole.distance')}
          aria-valuemin={0}
          aria-valuemax={SLIDER_STEP_COUNT}
          aria-valuenow={sliderValue}
          aria-valuetext={describeDistance(formatQuantity(distanceFigure))}
          value={dragStartValue ?? sliderValue}
          maximumValue={SLIDER_STEP_COUNT}
          step={1}
          tapToSeek
          onSlidingStart={() => {
            setDragStartValue(sliderValue);
            controller.pause();
          }}
          onValueChange={(value) => controller.seek(value / SLIDER_STEP_COUNT)}
          onSlidingComplete={(value) => {
            setDragStartValue(null);
            controller.seek(value / SLIDER_STEP_COUNT);
          }}
          minimumTrackTintColor={colors.accent}
          maximumTrackTintColor={colors.fillStrong}
          thumbTintColor={colors.accentHighlight}
          style={styles.slider}
          testID="fall-slider"
        />
        <View style={styles.row}>
          <AppText variant="caption">{t('journeys.blackHole.farAway')}</AppText>
          <AppText variant="caption">{t('journeys.blackHole.eventHorizon')}</AppText>
        </View>
      </GlassPanel>
    </>
  );
}

const useStyles = defineStyles((colors) => ({
  panel: { paddingHorizontal: spacing.xl, paddingVertical: spacing.lg, borderRadius: radii.sheet },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  readout: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginBottom: spacing.md,
    paddingBottom: spacing.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.borderSubtle,
  },
  // The digits vary in width, which would shake the sentence beside them.
  ratio: { minWidth: 124 },
  explanation: { flex: 1 },
  slider: { height: sizes.touchTarget, marginBottom: -spacing.xs },
}));
