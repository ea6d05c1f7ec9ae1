import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { GalleryImage } from '../../catalog/galleryImages';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { FigureCaption } from '../../components/FigureCaption';
import { IconButton } from '../../components/IconButton';
import { useBottomInset } from '../../components/useBottomInset';
import { useOpenSky } from '../../components/useOpenSky';
import { useLanguage } from '../../i18n';
import { setTimeTravel, startGuidance } from '../../state/skyStore';
import { applyOpacity, spacing, useTheme } from '../../theme';

import { useSubjectDistance } from './useSubjectDistance';

interface ImageCaptionProps {
  image: GalleryImage;
  /** Moves by `offset` images. */
  onStep: (offset: -1 | 1) => void;
  isFirst: boolean;
  isLast: boolean;
}

export function ImageCaption({ image, onStep, isFirst, isLast }: ImageCaptionProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { shadow } = useTheme().colors;
  const bottomInset = useBottomInset();
  const openSky = useOpenSky();
  const distance = useSubjectDistance(image);
  const license = image.license === 'Public domain' ? t('gallery.publicDomain') : image.license;

  function guideToSubject(): void {
    setTimeTravel(null);
    startGuidance(image.objectId);
    openSky();
  }

  return (
    <View style={[styles.caption, { paddingBottom: Math.max(bottomInset, spacing.lg) }]}>
      <LinearGradient
        colors={[applyOpacity(shadow, 0), applyOpacity(shadow, 0.82), shadow]}
        locations={[0, 0.16, 1]}
        style={styles.shade}
      />
      <View style={styles.text} aria-live="polite">
        <AppText variant="overline">{t(`gallery.telescope.${image.telescope}.fullName`)}</AppText>
        <AppText variant="heading" role="heading" testID="gallery-title">
          {image.title[language]}
        </AppText>
      </View>
      {distance && <FigureCaption figure={distance} variant="label" />}
      <View style={styles.text}>
        <AppText style={styles.description}>{image.caption[language]}</AppText>
        <AppText variant="micro" color="textCaption" testID="gallery-credit">
          {`${image.author} · ${license}`}
        </AppText>
      </View>
      <View style={styles.actions}>
        <IconButton
          icon="chevron-back"
          accessibilityLabel={t('gallery.previous')}
          isDisabled={isFirst}
          onPress={() => onStep(-1)}
          testID="gallery-previous"
        />
        <Button
          variant="secondary"
          icon="navigate-outline"
          label={t('gallery.findInSky')}
          onPress={guideToSubject}
          style={styles.findButton}
          testID="gallery-find"
        />
        <IconButton
          icon="chevron-forward"
          accessibilityLabel={t('gallery.next')}
          isDisabled={isLast}
          onPress={() => onStep(1)}
          testID="gallery-next"
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  caption: { gap: spacing.xs, paddingHorizontal: spacing.screen, pointerEvents: 'box-none' },
  shade: { ...StyleSheet.absoluteFill, top: -spacing.xxxl, pointerEvents: 'none' },
  // A swipe that starts on the text reaches the image.
  text: { pointerEvents: 'none' },
  description: { marginVertical: spacing.xs },
  actions: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginTop: spacing.sm },
  findButton: { flex: 1 },
});
