import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { GALLERY_IMAGES } from '../../catalog/galleryImages';
import { PhotoTile } from '../../components/PhotoTile';

import { GALLERY_FILES } from './galleryFiles';

export function GalleryCard(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <PhotoTile
      photo={GALLERY_FILES.orion.thumbnail}
      overline={t('gallery.imageCount', { imageCount: GALLERY_IMAGES.length })}
      title={t('gallery.title')}
      onPress={() => navigation.navigate('Gallery')}
      style={styles.card}
      testID="gallery-card"
    />
  );
}

const styles = StyleSheet.create({ card: { flexGrow: 1 } });
