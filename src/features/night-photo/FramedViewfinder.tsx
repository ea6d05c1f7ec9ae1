import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import type { ViewfinderProps } from '../../services/burstCamera';
import { useServices } from '../../state/servicesContext';
import { defineStyles, spacing, useTheme } from '../../theme';

import { TripodDrawing } from './TripodDrawing';

const CORNERS = [
  { top: 0, left: 0, borderTopWidth: 2, borderLeftWidth: 2 },
  { top: 0, right: 0, borderTopWidth: 2, borderRightWidth: 2 },
  { bottom: 0, left: 0, borderBottomWidth: 2, borderLeftWidth: 2 },
  { bottom: 0, right: 0, borderBottomWidth: 2, borderRightWidth: 2 },
];

interface FramedViewfinderProps extends ViewfinderProps {
  notice: ReactNode;
  /** Drawn in the centre. */
  children: ReactNode;
}

/** Android's camera surface can be neither rounded nor tinted, so night vision covers it. */
export function FramedViewfinder({
  notice,
  children,
  ...viewfinderProps
}: FramedViewfinderProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isNightVision } = useTheme();
  const { burstCamera } = useServices();

  return (
    <View style={styles.frame}>
      <View style={styles.picture}>
        <burstCamera.Viewfinder {...viewfinderProps} />
      </View>
      <View style={[styles.overlay, isNightVision && styles.opaque]}>
        {children ||
          (isNightVision && (
            <>
              <TripodDrawing />
              <AppText variant="caption" isCentered>
                {t('nightPhoto.viewfinderHidden')}
              </AppText>
            </>
          ))}
      </View>
      {CORNERS.map((corner, index) => (
        <View key={index} style={[styles.corner, corner]} />
      ))}
      <View style={styles.notice}>{notice}</View>
    </View>
  );
}

const useStyles = defineStyles((colors) => ({
  frame: { flex: 1 },
  // The inset keeps the camera's edge under the cover at any pixel rounding.
  picture: { position: 'absolute', top: 4, bottom: 4, left: 3, right: 3 },
  overlay: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.lg,
  },
  opaque: { backgroundColor: colors.surface },
  corner: { position: 'absolute', width: 26, height: 26, borderColor: colors.accent },
  notice: { position: 'absolute', top: spacing.md, left: spacing.sm, right: spacing.sm },
}));
