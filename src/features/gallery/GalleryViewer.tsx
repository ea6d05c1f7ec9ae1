import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { GalleryRefType } from 'react-native-zoom-toolkit';

import { GALLERY_IMAGES, type GalleryImageId } from '../../catalog/galleryImages';
import { ScreenHeader } from '../../components/ScreenHeader';
import { defineStyles } from '../../theme';

import { ImageCaption } from './ImageCaption';
import { ZoomableImages } from './ZoomableImages';

/** The images at full screen. A tap or a zoom hides the caption. */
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
  const position = t('gallery.position', {
    position: index + 1,
    imageCount: GALLERY_IMAGES.length,
  });

  return (
    <View style={styles.screen} testID="gallery-viewer">
      <ZoomableImages
        ref={gallery}
        initialIndex={initialIndex}
        onIndexChange={setIndex}
        setIsCaptionVisible={setIsCaptionVisible}
      />
      <View style={{ marginTop: top }}>
        <ScreenHeader dismissButton="close" overline={isCaptionVisible ? position : undefined} />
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

const useStyles = defineStyles((colors) => ({
  screen: {
    flex: 1,
    justifyContent: 'space-between',
    overflow: 'hidden',
    backgroundColor: colors.shadow,
  },
}));
