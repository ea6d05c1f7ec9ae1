import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';

import { createChanceFigure, MAX_SHOWN_CHANCE } from '../../astronomy/figures/tonightFigures';
import { getLocalParts } from '../../astronomy/timeZones';
import type { MeteorHour } from '../../astronomy/tonight/meteorOutlook';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { useQuantityFormatter } from '../../state/useQuantityFormatter';
import { formatTime, padTwoDigits } from '../../text/formatDateTime';
import { applyOpacity, spacing, useTheme } from '../../theme';

import { getCloudIcon } from './cloudIcon';

const MAX_BAR_HEIGHT = 84;
const MIN_BAR_HEIGHT = 3;
const MIN_COLUMN_WIDTH = 34;

/** The scale ends at the best hour, but no lower than this, so that poor odds look poor. */
const MIN_SCALE_CHANCE = 0.35;

interface MeteorBarsProps {
  hours: readonly MeteorHour[];
  nowMs: number;
  timeZone: string;
}

export function MeteorBars({ hours, nowMs, timeZone }: MeteorBarsProps): ReactElement {
  const showsCloud = hours.some((hour) => hour.cloudFraction !== null);
  const scaleChance = Math.max(MIN_SCALE_CHANCE, ...hours.map((hour) => hour.chance));
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.columns}
      style={styles.scroller}
    >
      {hours.map((hour) => (
        <MeteorColumn
          key={hour.timeMs}
          hour={hour}
          isNow={hour.timeMs <= nowMs}
          timeZone={timeZone}
          showsCloud={showsCloud}
          barHeight={Math.max(MIN_BAR_HEIGHT, (MAX_BAR_HEIGHT * hour.chance) / scaleChance)}
        />
      ))}
    </ScrollView>
  );
}

interface MeteorColumnProps {
  hour: MeteorHour;
  isNow: boolean;
  timeZone: string;
  barHeight: number;
  /** True for every hour if any has a forecast, which keeps the bars on one baseline. */
  showsCloud: boolean;
}

function MeteorColumn({
  hour,
  isNow,
  timeZone,
  barHeight,
  showsCloud,
}: MeteorColumnProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const formatQuantity = useQuantityFormatter();
  const minWidth = MIN_COLUMN_WIDTH * Math.max(useWindowDimensions().fontScale, 1);
  const figure = createChanceFigure(hour);
  const chance = `${hour.chance > MAX_SHOWN_CHANCE ? '>' : ''}${formatQuantity(figure)}`;
  const cloud =
    hour.cloudFraction === null
      ? null
      : formatQuantity({ unit: 'fraction', value: hour.cloudFraction });
  const barColor = isNow ? colors.accent : colors.info;
  const textColor = isNow ? 'accentHighlight' : undefined;

  return (
    <Touchable
      accessibilityLabel={t(
        cloud === null ? 'tonight.meteors.bar' : 'tonight.meteors.barWithCloud',
        { time: formatTime(hour.timeMs, timeZone), chance, cloud },
      )}
      accessibilityHint={t('common.provenance.hint')}
      onPress={() => navigation.navigate('HowWeKnow', { figure })}
      style={[styles.column, { minWidth }]}
      testID="meteor-hour"
    >
      <AppText variant="micro" color={textColor ?? 'textBody'}>
        {chance}
      </AppText>
      <LinearGradient
        colors={[
          applyOpacity(barColor, isNow ? 0.95 : 0.55),
          applyOpacity(barColor, isNow ? 0.3 : 0.1),
        ]}
        style={[styles.bar, { height: barHeight }]}
      />
      <AppText variant="micro" color={textColor ?? 'textCaption'}>
        {isNow ? t('tonight.now') : padTwoDigits(getLocalParts(hour.timeMs, timeZone).hour)}
      </AppText>
      {showsCloud && (
        <View style={styles.cloud}>
          <Icon name={getCloudIcon(hour.cloudFraction)} size={13} color="textCaption" />
          <AppText variant="micro" color="textCaption">
            {cloud ?? '–'}
          </AppText>
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The bars scroll to the card's edges, so a cut bar shows that more hours follow.
  scroller: { marginHorizontal: -spacing.lg },
  columns: { flexGrow: 1, paddingHorizontal: spacing.md },
  column: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', gap: spacing.xs },
  bar: { width: 24, borderTopLeftRadius: 6, borderTopRightRadius: 6, borderRadius: 2 },
  cloud: { alignItems: 'center' },
});
