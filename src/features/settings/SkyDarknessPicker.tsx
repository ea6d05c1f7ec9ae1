import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { SKY_DARKNESS_LEVELS, type SkyDarkness } from '../../astronomy/skyBrightness';
import { AppText } from '../../components/AppText';
import { SwitchRow } from '../../components/Row';
import { Touchable } from '../../components/Touchable';
import { updateSettings, useSettings } from '../../state/settingsStore';
import { useSite } from '../../state/siteStore';
import { useSkyDarkness } from '../../state/useSkyDarkness';
import { defineStyles, radii, spacing, useTheme } from '../../theme';
import { keepsakeColors } from '../../theme/keepsakeColors';

const ILLUSTRATIONS: Record<SkyDarkness, { starCount: number; skyline: string }> = {
  city: { starCount: 3, skyline: 'M0 72V56h8v-9h9v13h6V42h10v16h7v-7h9v10h6V48h9v9h8v15Z' },
  suburb: { starCount: 10, skyline: 'M0 72v-8h6v-4l7-5 7 5v4h10v-3l6-5 6 5v3h9v-5l7-5 7 5v5h7v8Z' },
  rural: { starCount: 26, skyline: 'M0 72V63q18-7 36-1l12 1 4-11 4 11q8-1 16-3v12Z' },
  dark: { starCount: 70, skyline: 'M0 72V64l14-9 9 6 15-12 14 12 8-4 12 8v7Z' },
};

export function SkyDarknessPicker(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const chosenLevel = useSettings((settings) => settings.skyDarkness);
  const level = useSkyDarkness(useSite());

  return (
    <View>
      <AppText variant="rowTitle" style={styles.title}>
        {t('settings.darkness.title')}
      </AppText>
      <View role="radiogroup" aria-label={t('settings.darkness.title')} style={styles.options}>
        {SKY_DARKNESS_LEVELS.map((option) => (
          <Touchable
            key={option}
            role="radio"
            aria-checked={option === level}
            accessibilityLabel={t(`settings.darkness.${option}`)}
            onPress={() => updateSettings({ skyDarkness: option })}
            style={styles.option}
            testID={`sky-darkness-${option}`}
          >
            <View style={[styles.frame, option === level && styles.selectedFrame]}>
              <SkyIllustration level={option} />
            </View>
            <AppText
              variant="caption"
              color={option === level ? 'accentHighlight' : undefined}
              isCentered
            >
              {t(`settings.darkness.${option}`)}
            </AppText>
          </Touchable>
        ))}
      </View>
      <SwitchRow
        icon="bulb-outline"
        title={t('settings.darkness.automatic')}
        detail={t('settings.darkness.detail')}
        isOn={chosenLevel === null}
        onChange={(isAutomatic) => updateSettings({ skyDarkness: isAutomatic ? null : level })}
        testID="sky-darkness-automatic"
      />
    </View>
  );
}

function SkyIllustration({ level }: { level: SkyDarkness }): ReactElement {
  const { colors, adaptColor } = useTheme();
  const { starCount, skyline } = ILLUSTRATIONS[level];

  return (
    <LinearGradient
      colors={[adaptColor(keepsakeColors.skyZenith), adaptColor(keepsakeColors.skyGlow[level])]}
      style={useStyles().illustration}
    >
      <Svg width="100%" height="100%" viewBox="0 0 72 72" aria-hidden>
        {Array.from({ length: starCount }, (_, index) => (
          <Circle
            key={index}
            cx={72 * ((0.3 + index * index * 0.377) % 1)}
            cy={4 + 52 * ((0.15 + index * 0.618) % 1)}
            r={0.3 + 0.9 / Math.sqrt(index + 1)}
            fill={colors.textPrimary}
          />
        ))}
        <Path d={skyline} fill={colors.background} />
      </Svg>
    </LinearGradient>
  );
}

const useStyles = defineStyles((colors) => ({
  title: { paddingHorizontal: spacing.lg, paddingTop: spacing.lg },
  options: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  option: { flex: 1, gap: spacing.xs },
  frame: {
    overflow: 'hidden',
    borderRadius: radii.input,
    borderWidth: 2,
    borderColor: colors.glassEdge,
  },
  selectedFrame: { borderColor: colors.accent },
  illustration: { aspectRatio: 1 },
}));
