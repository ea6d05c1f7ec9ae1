import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Photo } from '../../components/Photo';
import { applyOpacity, defineStyles, radii, useTheme } from '../../theme';
import { mapColors } from '../../theme/mapColors';

import type { MapMarker } from './mapMarker';

const SIZE = 36;
const FOUR_POINTED_STAR = 'M0-6Q1-1 6 0Q1 1 0 6Q-1 1-6 0Q-1-1 0-6Z';
const STATION = 'M-8 0H8M-7.5-4.5v9M-4-4.5v9M4-4.5v9M7.5-4.5v9M0-2.5v5';
/** Ionicons' plane points east. */
const PLANE_ICON_HEADING_DEG = 90;

interface MarkerGlyphProps {
  marker: MapMarker;
  clusterSize: number;
  sunImageUri: string | undefined;
}

export function MarkerGlyph({ marker, clusterSize, sunImageUri }: MarkerGlyphProps): ReactElement {
  const styles = useStyles();
  const { colors, adaptColor } = useTheme();
  const siteColor = adaptColor(mapColors.darkSite);

  if (clusterSize > 1) {
    return (
      <View
        style={[
          styles.cluster,
          { borderColor: applyOpacity(marker.layer === 'planes' ? colors.info : siteColor, 0.45) },
        ]}
      >
        {marker.layer === 'planes' ? (
          <Icon name="airplane" size={11} color="info" />
        ) : (
          <Svg width={10} height={10} viewBox="-6 -6 12 12">
            <Path d={FOUR_POINTED_STAR} fill={siteColor} />
          </Svg>
        )}
        <AppText variant="micro" color="textPrimary" allowFontScaling={false}>
          {String(clusterSize)}
        </AppText>
      </View>
    );
  }
  if (marker.layer === 'sun') return <Photo source={sunImageUri} style={styles.disc} />;
  if (marker.layer === 'deepSpace') {
    return (
      <View style={[styles.disc, styles.antenna]}>
        <Icon
          name="radio-outline"
          size={17}
          color={marker.craftNames.length > 0 ? 'accentHighlight' : 'textCaption'}
        />
      </View>
    );
  }
  if (marker.layer === 'planes') {
    const rotate = `${(marker.report.trackDeg ?? 0) - PLANE_ICON_HEADING_DEG}deg`;
    return (
      <View style={[styles.plane, { transform: [{ rotate }] }]}>
        <Icon name="airplane" size={17} color="info" />
      </View>
    );
  }

  return (
    <Svg width={SIZE} height={SIZE} viewBox={`${-SIZE / 2} ${-SIZE / 2} ${SIZE} ${SIZE}`}>
      {marker.layer === 'darkSites' && (
        <>
          <Circle r={9} fill={colors.background} stroke={siteColor} strokeOpacity={0.8} />
          <Path d={FOUR_POINTED_STAR} fill={siteColor} />
        </>
      )}
      {marker.layer === 'events' && (
        <G stroke={adaptColor(mapColors.eclipsePath)}>
          <Circle r={8} fill="none" strokeOpacity={0.2} strokeWidth={5} />
          <Circle r={6} fill={colors.background} strokeWidth={1.5} />
        </G>
      )}
      {marker.layer === 'station' && (
        <>
          <Circle r={18} fill={colors.accentFill} />
          <Circle r={13.5} fill={colors.background} stroke={colors.accent} />
          <Path
            d={STATION}
            transform="rotate(35)"
            stroke={colors.accentHighlight}
            strokeWidth={1.4}
          />
        </>
      )}
    </Svg>
  );
}

const useStyles = defineStyles((colors) => ({
  cluster: {
    height: 20,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: 5,
    borderRadius: radii.round,
    borderWidth: 1,
    backgroundColor: colors.background,
  },
  disc: {
    width: 32,
    height: 32,
    borderRadius: radii.round,
    borderWidth: 1,
    borderColor: colors.accent,
    backgroundColor: colors.background,
  },
  antenna: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderColor: colors.textSecondary,
  },
  plane: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.scrim,
  },
}));
