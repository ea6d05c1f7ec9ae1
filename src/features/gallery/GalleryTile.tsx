import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type GalleryImageId, getGalleryImage } from '../../catalog/galleryImages';
import { AppText } from '../../components/AppText';
import { CoverButton } from '../../components/CoverButton';
import { FigureCaption } from '../../components/FigureCaption';
import { Photo } from '../../components/Photo';
import { useLanguage } from '../../i18n';
import { applyOpacity, spacing, useTheme } from '../../theme';

import { GALLERY_FILES } from './galleryFiles';
import { useSubjectDistance } from './useSubjectDistance';

interface GalleryTileProps {
  imageId: GalleryImageId;
  /** The tile's share of its row or column. */
  flex?: number;
  children?: ReactNode;
}

export function GalleryTile({ imageId, flex = 1, children }: GalleryTileProps): ReactElement {
  const language = useLanguage();
  const navigation = useNavigation();
  return (
    <View style={{ flex }}>
      <Photo source={GALLERY_FILES[imageId].thumbnail} style={StyleSheet.absoluteFill} />
      <CoverButton
        accessibilityLabel={getGalleryImage(imageId).title[language]}
        onPress={() => navigation.navigate('GalleryImage', { imageId })}
        testID={`gallery-tile-${imageId}`}
      />
      {children}
    </View>
  );
}

/** A large tile, with the name and distance of its subject. */
export function CaptionedGalleryTile({ imageId, flex }: GalleryTileProps): ReactElement {
  const language = useLanguage();
  const { background } = useTheme().colors;
  const image = getGalleryImage(imageId);
  const distance = useSubjectDistance(image);
  return (
    <GalleryTile imageId={imageId} flex={flex}>
      <LinearGradient
        colors={[applyOpacity(background, 0), applyOpacity(background, 0.85)]}
        style={styles.shade}
      />
      <View style={styles.caption}>
        <View style={styles.title} aria-hidden>
          <AppText variant="subheading">{image.title[language]}</AppText>
        </View>
        {distance && <FigureCaption figure={distance} variant="label" />}
      </View>
    </GalleryTile>
  );
}

const styles = StyleSheet.create({
  shade: { ...StyleSheet.absoluteFill, top: '50%', pointerEvents: 'none' },
  caption: { marginTop: 'auto', padding: spacing.md, pointerEvents: 'box-none' },
  title: { pointerEvents: 'none' },
});
