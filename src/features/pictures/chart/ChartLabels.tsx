import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { toDirection } from '../../../astronomy/directions';
import type { SkyFrame } from '../../../astronomy/frames';
import { AppText } from '../../../components/AppText';
import { useLanguage } from '../../../i18n';
import { abbreviateAzimuth } from '../../../text/describeDirection';
import { defineStyles, fontFamilies } from '../../../theme';

import { projectToChart } from './chartGeometry';
import { type ChartLabel, LABEL_HEIGHT, layOutChartLabels } from './chartLabelLayout';

// Text is drawn by React Native and not by SVG, so that a captured poster keeps its fonts. It does
// not scale with the system's text size, because its position is part of the picture.

const CARDINAL_AZIMUTHS_DEG = [0, 90, 180, 270];
const COMPASS_LETTER_SIZE = 16;
/** Added to a label's estimated width, so that wide letters are never truncated. */
const WIDTH_MARGIN = 24;
const MARGIN_SHARES_ON_LEFT = { left: 0, center: 0.5, right: 1 };

function ChartLabelText({ kind, text, rect, alignment }: ChartLabel): ReactElement {
  const styles = useStyles();
  const marginLeft = rect.x - WIDTH_MARGIN * MARGIN_SHARES_ON_LEFT[alignment];
  return (
    <AppText
      variant={kind === 'constellation' ? 'inscriptionSmall' : 'micro'}
      allowFontScaling={false}
      numberOfLines={1}
      style={[
        styles.label,
        styles[kind],
        { marginLeft, marginTop: rect.y, width: rect.width + WIDTH_MARGIN, textAlign: alignment },
      ]}
    >
      {text}
    </AppText>
  );
}

export function ChartLabels({ frame, radius }: { frame: SkyFrame; radius: number }): ReactElement {
  const language = useLanguage();
  const labels = useMemo(
    () => layOutChartLabels(frame, radius, language),
    [frame, radius, language],
  );
  return (
    <View style={StyleSheet.absoluteFill}>
      {labels.map((label) => (
        <ChartLabelText key={label.text} {...label} />
      ))}
    </View>
  );
}

/** The four cardinal letters, centred on a circle of `radius`. */
export function CompassLetters({ radius }: { radius: number }): ReactElement {
  const styles = useStyles();
  const language = useLanguage();
  return (
    <View style={StyleSheet.absoluteFill}>
      {CARDINAL_AZIMUTHS_DEG.map((azimuthDeg) => {
        const { x, y } = projectToChart(toDirection({ azimuthDeg, altitudeDeg: 0 }), radius);
        return (
          <AppText
            key={azimuthDeg}
            variant="inscriptionSmall"
            allowFontScaling={false}
            style={[
              styles.letter,
              { marginLeft: x - COMPASS_LETTER_SIZE / 2, marginTop: y - COMPASS_LETTER_SIZE / 2 },
            ]}
          >
            {abbreviateAzimuth(azimuthDeg, language)}
          </AppText>
        );
      })}
    </View>
  );
}

/** Margins then offset the text from the centre. */
const atChartCenter = { position: 'absolute', left: '50%', top: '50%' } as const;

const useStyles = defineStyles((colors) => ({
  label: {
    ...atChartCenter,
    lineHeight: LABEL_HEIGHT,
    textShadowColor: colors.shadow,
    textShadowRadius: 4,
  },
  body: { color: colors.accentHighlight, fontFamily: fontFamilies.semibold },
  star: { color: colors.textBody },
  constellation: { fontSize: 11, letterSpacing: 1.4 },
  letter: {
    ...atChartCenter,
    width: COMPASS_LETTER_SIZE,
    letterSpacing: 0,
    textAlign: 'center',
  },
}));
