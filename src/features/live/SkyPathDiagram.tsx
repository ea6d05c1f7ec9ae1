import { memo, type ReactElement, useId } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import type { VisiblePass } from '../../astronomy/satellites/visiblePasses';
import { AppText } from '../../components/AppText';
import { useLanguage } from '../../i18n';
import { useSite } from '../../state/siteStore';
import { abbreviateAzimuth, describeAzimuth } from '../../text/describeDirection';
import { useTheme } from '../../theme';
import { DRAWING_COLORS } from '../../theme/pictureColors';
import { Glow } from '../pictures';

import { SkyGradient } from './SkyGradient';
import { buildArrowhead, buildPolyline, buildStarPaths, projectToDome } from './skyPath';

const COMPASS_AZIMUTHS_DEG = [0, 90, 180, 270];
const LETTER_SIZE = 16;
/** From this size the diagram has room for the stars. */
const STAR_MAP_SIZE = 180;
/** A peak nearer to the end of the pass is not marked, as its dot would hide the arrowhead. */
const MIN_PEAK_LEAD_MS = 15_000;

interface SkyPathDiagramProps {
  /** Without a pass, the diagram is an empty, decorative sky. */
  pass?: VisiblePass;
  size: number;
  showsCompass?: boolean;
}

/** A pass on a round map of the sky: solid where it can be seen, dotted where it cannot. */
export const SkyPathDiagram = memo(function SkyPathDiagram({
  pass,
  size,
  showsCompass = true,
}: SkyPathDiagramProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { colors } = useTheme();
  const gradientId = useId();
  const radius = size / 2 - (showsCompass ? LETTER_SIZE + 1 : 1);
  const label =
    pass &&
    t('live.passes.diagram', {
      start: describeAzimuth(pass.start.azimuthDeg, language),
      end: describeAzimuth(pass.end.azimuthDeg, language),
    });

  return (
    <View
      style={{ width: size, height: size }}
      accessible={!!pass}
      role="img"
      aria-label={label}
      aria-hidden={!pass}
      testID="sky-path-diagram"
    >
      <Svg width={size} height={size} viewBox={`${-size / 2} ${-size / 2} ${size} ${size}`}>
        <SkyGradient id={gradientId} />
        <Circle r={radius} fill={`url(#${gradientId})`} stroke={colors.fillStrong} />
        <Circle r={radius / 3} fill="none" stroke={colors.glassEdge} />
        <Circle r={(2 * radius) / 3} fill="none" stroke={colors.glassEdge} />
        {pass && size >= STAR_MAP_SIZE && <StarMap timeMs={pass.peak.timeMs} radius={radius} />}
        {pass && <PassPath pass={pass} radius={radius} scale={size >= STAR_MAP_SIZE ? 1.5 : 1} />}
      </Svg>
      {showsCompass &&
        COMPASS_AZIMUTHS_DEG.map((azimuthDeg) => {
          const inset = (size - LETTER_SIZE) / 2;
          const { x, y } = projectToDome({ azimuthDeg, altitudeDeg: 0 }, inset);
          return (
            <AppText
              key={azimuthDeg}
              variant="micro"
              allowFontScaling={false}
              isCentered
              style={[styles.letter, { left: inset + x, top: inset + y }]}
            >
              {abbreviateAzimuth(azimuthDeg, language)}
            </AppText>
          );
        })}
    </View>
  );
});

function StarMap({ timeMs, radius }: { timeMs: number; radius: number }): ReactElement {
  const { colors } = useTheme();
  const { stars, lines } = buildStarPaths(timeMs, useSite(), radius);
  return (
    <>
      <Path d={lines} fill="none" stroke={colors.info} strokeOpacity={0.2} strokeWidth={0.7} />
      <Path d={stars} fill={colors.textPrimary} fillOpacity={0.85} />
    </>
  );
}

function PassPath({
  pass,
  radius,
  scale,
}: {
  pass: VisiblePass;
  radius: number;
  scale: number;
}): ReactElement {
  const { colors } = useTheme();
  const wholePath = pass.track.map((view) => projectToDome(view, radius));
  const visiblePath = pass.track
    .filter(({ timeMs }) => timeMs >= pass.startMs && timeMs <= pass.endMs)
    .map((view) => projectToDome(view, radius));
  const peak = projectToDome(pass.peak, radius);
  return (
    <>
      <G fill="none" stroke={colors.accent} strokeLinecap="round" strokeLinejoin="round">
        <Path
          d={buildPolyline(wholePath)}
          strokeOpacity={0.55}
          strokeWidth={scale}
          strokeDasharray={[scale, 3 * scale]}
        />
        <Path
          d={buildPolyline(visiblePath) + buildArrowhead(visiblePath, 6 * scale)}
          strokeWidth={1.5 * scale}
        />
      </G>
      {pass.endMs - pass.peak.timeMs > MIN_PEAK_LEAD_MS && (
        <>
          <Glow color={DRAWING_COLORS.oldStar} radius={9 * scale} opacity={0.8} {...peak} />
          <Circle cx={peak.x} cy={peak.y} r={2 * scale} fill={colors.accentHighlight} />
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  letter: { position: 'absolute', width: LETTER_SIZE, lineHeight: LETTER_SIZE },
});
