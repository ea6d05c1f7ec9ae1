import { type Dispatch, memo, type ReactElement, type Ref, type SetStateAction } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { clamp, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { fitContainer, Gallery, type GalleryRefType } from 'react-native-zoom-toolkit';

import imageSizes from '../../../assets/gallery/sizes.json';
import { GALLERY_IMAGES, type GalleryImage } from '../../catalog/galleryImages';
import { Photo } from '../../components/Photo';
import { useLanguage } from '../../i18n';
import { spacing } from '../../theme';

import { GALLERY_FILES } from './galleryFiles';

/** An unzoomed image sits this far above the centre, clear of its caption. */
const IMAGE_OFFSET = 84;
/** Zoom ends at one image pixel a point, or at this width in points for a small image. */
const MIN_ZOOMED_WIDTH = 1200;
const ZOOMED_SIZES = GALLERY_IMAGES.map(({ id }) => {
  const { width, height } = imageSizes[id];
  const scale = Math.max(1, MIN_ZOOMED_WIDTH / width);
  return { width: width * scale, height: height * scale };
});

interface ZoomableImagesProps {
  ref: Ref<GalleryRefType>;
  initialIndex: number;
  onIndexChange: (index: number) => void;
  setIsCaptionVisible: Dispatch<SetStateAction<boolean>>;
}

/**
 * The images with pinch, pan, double tap and swipe. Its props must keep their identity: rendering
 * the toolkit's `Gallery` again cancels a zoom in progress.
 */
export const ZoomableImages = memo(function ZoomableImages({
  setIsCaptionVisible,
  ...galleryProps
}: ZoomableImagesProps): ReactElement {
  const imageScale = useSharedValue(1);
  const offsetStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: -IMAGE_OFFSET * clamp(2 - imageScale.get(), 0, 1) }],
  }));

  return (
    <Animated.View style={[StyleSheet.absoluteFill, offsetStyle]}>
      <Gallery
        data={GALLERY_IMAGES}
        renderItem={(image) => <FittedImage image={image} />}
        keyExtractor={({ id }) => id}
        windowSize={3}
        gap={spacing.xl}
        maxScale={ZOOMED_SIZES}
        tapOnEdgeToItem={false}
        onTap={() => setIsCaptionVisible((isVisible) => !isVisible)}
        onZoomBegin={() => setIsCaptionVisible(false)}
        onZoomEnd={() => setIsCaptionVisible(true)}
        onUpdate={({ scale }) => {
          'worklet';
          imageScale.set(scale);
        }}
        {...galleryProps}
      />
    </Animated.View>
  );
});

function FittedImage({ image }: { image: GalleryImage }): ReactElement {
  const language = useLanguage();
  const windowSize = useWindowDimensions();
  const { width, height } = imageSizes[image.id];
  return (
    <View testID={`gallery-image-${image.id}`}>
      <Photo
        source={GALLERY_FILES[image.id].image}
        accessibilityLabel={image.title[language]}
        // The default decodes at the unzoomed size, which would blur when zoomed.
        allowDownscaling={false}
        style={fitContainer(width / height, windowSize)}
      />
    </View>
  );
}
