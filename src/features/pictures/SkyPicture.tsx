import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PixelRatio, StyleSheet, View } from 'react-native';

import type { Observer } from '../../astronomy/observer';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { spacing, ThemeProvider, useTheme } from '../../theme';
import { SKY_PLACEHOLDER_COLORS } from '../../theme/pictureColors';

import { type PictureCallbacks, RenderedImage } from './RenderedImage';
import { createSkyRequest } from './pictureRequests';
import type { SkyFraming } from './skyFraming';

interface SkyPictureProps extends PictureCallbacks, SkyFraming {
  timeMs: number;
  observer: Observer;
  /** Keeps the picture's colours in night vision, for an export. */
  ignoresNightVision?: boolean;
  /** Pixels per point. The default is the screen's. */
  pixelRatio?: number;
}

/** A still of the sky view, without labels. */
export function SkyPicture({ ignoresNightVision, ...props }: SkyPictureProps): ReactElement {
  const { isNightVision } = useTheme();
  return (
    <ThemeProvider isNightVision={isNightVision && !ignoresNightVision}>
      <ThemedPicture {...props} />
    </ThemeProvider>
  );
}

function ThemedPicture(props: SkyPictureProps): ReactElement {
  const { timeMs, observer, pixelRatio = PixelRatio.get(), onReady, onError, ...framing } = props;
  const { t } = useTranslation();
  const { isNightVision } = useTheme();
  return (
    <View
      testID="sky-picture"
      accessible
      role="img"
      aria-label={t('pictures.skyPicture')}
      style={{ width: framing.width, height: framing.height }}
    >
      <RenderedImage
        request={createSkyRequest(framing, { timeMs, observer, pixelRatio, isNightVision })}
        placeholder={<SkyBackdrop />}
        fallback={
          <SkyBackdrop>
            <Icon name="image-outline" color="textCaption" />
            <AppText variant="caption" isCentered>
              {t('pictures.failed')}
            </AppText>
          </SkyBackdrop>
        }
        onReady={onReady}
        onError={onError}
      />
    </View>
  );
}

function SkyBackdrop({ children }: { children?: ReactNode }): ReactElement {
  const { adaptColor } = useTheme();
  const { zenith, horizon } = SKY_PLACEHOLDER_COLORS;
  return (
    <LinearGradient
      colors={[adaptColor(zenith), adaptColor(horizon), adaptColor(zenith)]}
      locations={[0, 0.62, 0.8]}
      style={styles.backdrop}
    >
      {children}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.lg,
  },
});
