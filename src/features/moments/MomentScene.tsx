import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { computeObjectPosition } from '../../astronomy/objectPosition';
import type { SkyObject } from '../../catalog/skyObject';
import type { Town } from '../../catalog/towns';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { useLanguage } from '../../i18n';
import { layoutMomentScene, MOMENT_SCENE } from '../../rendering/momentScene';
import { spacing, useTheme } from '../../theme';
import { ObjectPicture } from '../pictures';

import { NightEarth } from './NightEarth';

const { height, ringCenterY, ringRadius, pictureSize, labelWidth } = MOMENT_SCENE;

interface MomentSceneProps {
  /** The user's own town first: the object is drawn as it looks from there. */
  towns: [Town, Town];
  object: SkyObject | undefined;
  timeMs: number;
}

export function MomentScene({ towns, object, timeMs }: MomentSceneProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const [width, setWidth] = useState(0);
  const isUpForBoth =
    object && towns.every((town) => computeObjectPosition(object, timeMs, town).isUp);
  const objectCaption = t(isUpForBoth ? 'moments.upForBoth' : 'moments.notUpForBoth');

  return (
    <View
      style={styles.scene}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width || width)}
    >
      {width > 0 && <ThreadedEarth width={width} towns={towns} />}
      <View style={styles.picture}>
        {object ? (
          <ObjectPicture
            objectId={object.id}
            size={pictureSize}
            timeMs={timeMs}
            observer={towns[0]}
          />
        ) : (
          <Icon name="sparkles-outline" size={56} color="accentHighlight" />
        )}
      </View>
      <AppText
        variant="inscription"
        role="heading"
        maxFontSizeMultiplier={1.1}
        testID="moment-object"
      >
        {object?.name[language] ?? t('moments.noObject')}
      </AppText>
      <AppText variant="caption" color="textBody" maxFontSizeMultiplier={1.1}>
        {object ? objectCaption : t('moments.noObjectDetail')}
      </AppText>
    </View>
  );
}

function ThreadedEarth({ width, towns }: { width: number; towns: [Town, Town] }): ReactElement {
  const { colors } = useTheme();
  const layout = layoutMomentScene(width, towns);
  return (
    <View style={StyleSheet.absoluteFill} aria-hidden>
      <NightEarth {...layout} />
      <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
        <G fill="none" stroke={colors.accent} strokeWidth={1.1}>
          <Circle cx={width / 2} cy={ringCenterY} r={ringRadius} />
          {layout.pins.map(({ x, y, threadPath }) => (
            <G key={threadPath}>
              <Path d={threadPath} />
              <Circle cx={x} cy={y} r={8} fill={colors.scrim} />
              <Circle cx={x} cy={y} r={3} fill={colors.accentHighlight} stroke="none" />
            </G>
          ))}
        </G>
      </Svg>
      {layout.pins.map(({ y, labelX }, index) => (
        <View key={index} style={[styles.label, { left: labelX - labelWidth / 2, top: y + 12 }]}>
          <AppText
            variant="label"
            color="textPrimary"
            numberOfLines={1}
            maxFontSizeMultiplier={1.1}
            style={[styles.labelText, { backgroundColor: colors.scrim }]}
          >
            {towns[index]?.name}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  scene: { height, alignItems: 'center' },
  picture: {
    width: 2 * ringRadius,
    height: 2 * ringRadius,
    marginTop: ringCenterY - ringRadius,
    marginBottom: spacing.sm,
    alignItems: 'center',
    justifyContent: 'center',
  },
  label: { position: 'absolute', width: labelWidth, alignItems: 'center' },
  labelText: {
    maxWidth: labelWidth,
    overflow: 'hidden',
    paddingHorizontal: spacing.xs + 2,
    borderRadius: spacing.sm,
  },
});
