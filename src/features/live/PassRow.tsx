import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { VisiblePass } from '../../astronomy/satellites/visiblePasses';
import { AppText } from '../../components/AppText';
import { CoverButton } from '../../components/CoverButton';
import { FigureCaption } from '../../components/FigureCaption';
import { Icon } from '../../components/Icon';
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
  const course = [pass.start, pass.end]
    .map(({ azimuthDeg }) => abbreviateAzimuth(azimuthDeg, language))
    .join(' → ');

  return (
    <View style={[styles.row, onPress && styles.button]}>
      {onPress && <CoverButton accessibilityLabel={title} onPress={onPress} testID="pass-row" />}
      <View style={styles.passive}>
        <SkyPathDiagram pass={pass} size={56} showsCompass={false} />
      </View>
      <View style={styles.text}>
        <View style={styles.passive} aria-hidden={onPress !== undefined}>
          <AppText variant="rowTitle">{title}</AppText>
        </View>
        <FigureCaption
          figure={createPeakFigure(pass)}
          formatPhrase={(value) => `${course} · ${t('live.passes.high', { value })}`}
        />
      </View>
      {onPress && (
        <View style={styles.passive}>
          <Icon name="chevron-down" size={18} color="textCaption" />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  button: { padding: spacing.sm, paddingRight: spacing.lg },
  text: { flex: 1, gap: 2, pointerEvents: 'box-none' },
  passive: { pointerEvents: 'none' },
});
