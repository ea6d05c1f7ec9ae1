import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { splitGraphemes } from 'unicode-segmenter/grapheme';

import type { Observer } from '../../astronomy/observer';
import { AppText } from '../../components/AppText';
import { useLanguage } from '../../i18n';
import { useCurrentTime } from '../../state/useCurrentTime';
import { toUpperCase } from '../../text/language';
import { defineStyles, radii, useTheme } from '../../theme';
import { momentColors } from '../../theme/momentColors';

import { getSkyPhase } from './skyPhase';

interface PersonAvatarProps {
  label: string;
  /** Without it the sky is dark. */
  observer: Observer | undefined;
  size: number;
}

/** A person's initial on the colours of their sky at this moment. */
export function PersonAvatar({ label, observer, size }: PersonAvatarProps): ReactElement {
  const styles = useStyles();
  const { colors, adaptColor } = useTheme();
  const language = useLanguage();
  const nowMs = useCurrentTime();
  const phase = observer ? getSkyPhase(nowMs, observer) : 'night';
  const [zenith, middle, horizon] = momentColors[`${phase}Sky`];
  const initial = splitGraphemes(label.trim()).next().value ?? '';

  return (
    <LinearGradient
      colors={[adaptColor(zenith), adaptColor(middle), adaptColor(horizon)]}
      locations={[0, 0.6, 1]}
      style={[styles.avatar, { width: size, height: size }]}
      aria-hidden
    >
      {phase === 'night' && (
        <Svg viewBox="0 0 40 40" fill={colors.textBody} style={StyleSheet.absoluteFill}>
          <Circle cx={10} cy={12} r={0.6} />
          <Circle cx={27} cy={7} r={0.4} />
          <Circle cx={32} cy={24} r={0.55} />
          <Circle cx={9} cy={27} r={0.35} />
        </Svg>
      )}
      <AppText
        variant="subheading"
        color="accentHighlight"
        allowFontScaling={false}
        style={{ fontSize: size * 0.44, lineHeight: size * 0.6 }}
      >
        {toUpperCase(initial, language)}
      </AppText>
    </LinearGradient>
  );
}

const useStyles = defineStyles((colors) => ({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.round,
    borderWidth: 1,
    borderColor: colors.fillStrong,
  },
}));
