import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { VisiblePass } from '../../astronomy/satellites/visiblePasses';
import { AppText } from '../../components/AppText';
import { FigureValue } from '../../components/FigureValue';
import { Touchable } from '../../components/Touchable';
import { useLanguage } from '../../i18n';
import { useSite } from '../../state/siteStore';
import { abbreviateAzimuth } from '../../text/describeDirection';
import { formatTime } from '../../text/formatDateTime';
import { spacing } from '../../theme';

import { SkyPathDiagram } from './SkyPathDiagram';
import { createPeakFigure } from './passFigures';
import { useDayFormatter } from './useDayFormatter';

/** One pass in a line. Without `onPress` it is not a button. */
export function PassRow({
  pass,
  onPress,
}: {
  pass: VisiblePass;
  onPress?: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { timeZone } = useSite();
  const { formatDay } = useDayFormatter();
  const title = `${formatDay(pass.startMs)} · ${formatTime(pass.startMs, timeZone)}`;

  const summary = (
    <>
      <SkyPathDiagram pass={pass} size={56} showsCompass={false} />
      <View style={styles.text}>
        <AppText variant="rowTitle">{title}</AppText>
        <AppText variant="caption">
          {abbreviateAzimuth(pass.start.azimuthDeg, language)} →{' '}
          {abbreviateAzimuth(pass.end.azimuthDeg, language)}
        </AppText>
      </View>
    </>
  );
  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable
          accessibilityLabel={title}
          onPress={onPress}
          style={styles.summary}
          testID="pass-row"
        >
          {summary}
        </Touchable>
      ) : (
        <View style={styles.summary}>{summary}</View>
      )}
      <FigureValue
        figure={createPeakFigure(pass)}
        formatPhrase={(value) => t('live.passes.high', { value })}
        variant="label"
        style={styles.peak}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  summary: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1, gap: 2 },
  peak: { maxWidth: '36%' },
});
