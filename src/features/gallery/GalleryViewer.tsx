import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { clamp, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { fitContainer, Gallery, type GalleryRefType } from 'react-native-zoom-toolkit';

import imageSizes from '../../../assets/gallery/sizes.json';
import {
  GALLERY_IMAGES,
  type GalleryImage,
  type GalleryImageId,
} from '../../catalog/galleryImages';
import { Photo } from '../../components/Photo';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useLanguage } from '../../i18n';
import { defineStyles, spacing } from '../../theme';

import { ImageCaption } from './ImageCaption';
import { IMAGE_FILES } from './imageFiles';

/** An unzoomed image sits this far above the centre, clear of its caption. */
const IMAGE_OFFSET = 84;
/** Zoom ends at one image pixel a point, or at this width in points for a small image. */
const MIN_ZOOMED_WIDTH = 1200;
const ZOOMED_SIZES = GALLERY_IMAGES.map(({ id }) => {
  const { width, height } = imageSizes[id];
  const scale = Math.max(1, MIN_ZOOMED_WIDTH / width);
  return { width: width * scale, height: height * scale };
});

/** The images at full screen, with pinch, pan, double tap and swipe. A tap hides the caption. */
export function GalleryViewer({
  initialImageId,
}: {
  initialImageId: GalleryImageId;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const gallery = useRef<GalleryRefType>(null);
  const initialIndex = GALLERY_IMAGES.findIndex(({ id }) => id === initialImageId);
  const [index, setIndex] = useState(initialIndex);
  const [isCaptionVisible, setIsCaptionVisible] = useState(true);
  const imageScale = useSharedValue(1);
  const offsetStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: -IMAGE_OFFSET * clamp(2 - imageScale.get(), 0, 1) }],
  }));

  return (
    <View style={styles.screen} testID="gallery-viewer">
      <Animated.View style={[StyleSheet.absoluteFill, offsetStyle]}>
        <Gallery
          ref={gallery}
          data={GALLERY_IMAGES}
          renderItem={renderImage}
          keyExtractor={({ id }) => id}
          initialIndex={initialIndex}
          windowSize={3}
          gap={spacing.xl}
          maxScale={ZOOMED_SIZES}
          tapOnEdgeToItem={false}
          onIndexChange={setIndex}
          onTap={() => setIsCaptionVisible((isVisible) => !isVisible)}
          onZoomBegin={() => setIsCaptionVisible(false)}
          onZoomEnd={() => setIsCaptionVisible(true)}
          onUpdate={({ scale }) => {
            'worklet';
            imageScale.set(scale);
          }}
        />
      </Animated.View>
      <View style={{ marginTop: top }}>
        <ScreenHeader
          dismissButton="close"
          overline={
            isCaptionVisible
              ? t('gallery.position', { position: index + 1, imageCount: GALLERY_IMAGES.length })
              : undefined
          }
        />
      </View>
      {isCaptionVisible && (
        <ImageCaption
          image={GALLERY_IMAGES[index]!}
          onStep={(offset) => gallery.current?.setIndex(index + offset)}
          isFirst={index === 0}
          isLast={index === GALLERY_IMAGES.length - 1}
        />
      )}
    </View>
  );
}

function renderImage(image: GalleryImage): ReactElement {
  return <FittedImage image={image} />;
}

function FittedImage({ image }: { image: GalleryImage }): ReactElement {
  const language = useLanguage();
  const windowSize = useWindowDimensions();
  const { width, height } = imageSizes[image.id];
  return (
    <View testID={`gallery-image-${image.id}`}>
      <Photo
        source={IMAGE_FILES[image.id]}
        accessibilityLabel={image.title[language]}
        // The default decodes at the unzoomed size, which would blur when zoomed.
        allowDownscaling={false}
        style={fitContainer(width / height, windowSize)}
      />
    </View>
  );
}

const useStyles = defineStyles((colors) => ({
  screen: {
    flex: 1,
    justifyContent: 'space-between',
    overflow: 'hidden',
    backgroundColor: colors.shadow,
  },
}));
