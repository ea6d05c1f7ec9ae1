import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Icon, type IconName } from '../../components/Icon';
import { spacing, useTheme } from '../../theme';

import { TripodDrawing } from './TripodDrawing';
import type { PhotoFailure } from './useNightPhoto';

const ICONS: Partial<Record<PhotoFailure, IconName>> = {
  noSpace: 'file-tray-full-outline',
  interrupted: 'pause-circle-outline',
  cameraFailed: 'camera-outline',
};

/** What went wrong, inside a viewfinder's corners. */
export function FailureDrawing({ failure }: { failure: PhotoFailure }): ReactElement {
  const { colors } = useTheme();
  const icon = ICONS[failure];
  return (
    <View style={styles.frame}>
      <Svg
        viewBox="0 0 96 96"
        width="100%"
        height="100%"
        style={StyleSheet.absoluteFill}
        aria-hidden
      >
        <Path
          d="M2 22V8a6 6 0 0 1 6-6h14M74 2h14a6 6 0 0 1 6 6v14M94 74v14a6 6 0 0 1-6 6H74M22 94H8a6 6 0 0 1-6-6V74"
          fill="none"
          stroke={colors.error}
          strokeWidth={1.2}
          strokeLinecap="round"
        />
        {failure === 'tooFewStars' && (
          <>
            <Path
              d="M26 72a12 12 0 0 1-1-24 17 17 0 0 1 31-6 11 11 0 0 1 15 9 10.5 10.5 0 0 1 0 21Z"
              fill={colors.surfaceRaised}
              stroke={colors.textCaption}
            />
            <Path
              d="M66 19q1.5 8.5 10 10-8.5 1.5-10 10-1.5-8.5-10-10 8.5-1.5 10-10ZM24 20q.6 3.4 4 4-3.4.6-4 4-.6-3.4-4-4 3.4-.6 4-4Z"
              fill={colors.accentHighlight}
            />
          </>
        )}
      </Svg>
      {failure === 'tooFewFrames' && <TripodDrawing />}
      {icon && <Icon name={icon} size={48} color="textBody" />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: 124,
    height: 124,
    marginBottom: spacing.sm,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
