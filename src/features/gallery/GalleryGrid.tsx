import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { GALLERY_IMAGES, type Telescope, TELESCOPES } from '../../catalog/galleryImages';
import { AppText } from '../../components/AppText';
import { Screen } from '../../components/Screen';
import { defineStyles, radii, spacing } from '../../theme';

import { CaptionedGalleryTile, GalleryTile } from './GalleryTile';

const TILE_GAP = 3;

/** One mosaic for each telescope. */
export function GalleryGrid(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const counts = { imageCount: GALLERY_IMAGES.length, telescopeCount: TELESCOPES.length };

  return (
    <Screen overline={t('gallery.overline', counts)} title={t('gallery.title')} testID="gallery">
      <Mosaic telescope="hubble" aspectRatio={1.39}>
        <TileGroup direction="row" flex={2.8}>
          <CaptionedGalleryTile imageId="orion" flex={2.4} />
          <TileGroup direction="column">
            <GalleryTile imageId="helix" />
            <GalleryTile imageId="whirlpool" />
          </TileGroup>
        </TileGroup>
        <TileGroup direction="row">
          <GalleryTile imageId="sombrero" flex={1.5} />
          <GalleryTile imageId="ngc346" />
          <GalleryTile imageId="ngc3370" />
          <GalleryTile imageId="jupiter" />
          <GalleryTile imageId="deepField" />
        </TileGroup>
      </Mosaic>

      <Mosaic telescope="mpgEso" aspectRatio={2}>
        <TileGroup direction="row">
          <TileGroup direction="column">
            <GalleryTile imageId="ngc3293" flex={2} />
            <GalleryTile imageId="ngc3603" />
          </TileGroup>
          <TileGroup direction="column" flex={2}>
            <TileGroup direction="row">
              <GalleryTile imageId="pencil" />
              <GalleryTile imageId="ngc300" />
              <GalleryTile imageId="ngc3532" />
            </TileGroup>
            <TileGroup direction="row">
              <GalleryTile imageId="ngc6752" />
              <GalleryTile imageId="ngc4945" />
              <GalleryTile imageId="ngc3621" />
            </TileGroup>
          </TileGroup>
        </TileGroup>
      </Mosaic>

      <View style={styles.pair}>
        <Mosaic telescope="vlt" flex={2.5} aspectRatio={2.5}>
          <TileGroup direction="row">
            <GalleryTile imageId="ngc1313" />
            <GalleryTile imageId="ngc908" />
            <GalleryTile imageId="ngc6769" />
          </TileGroup>
        </Mosaic>
        <Mosaic telescope="alma" flex={1} aspectRatio={1}>
          <GalleryTile imageId="ngc253" />
        </Mosaic>
      </View>

      <AppText variant="caption" isCentered>
        {t('gallery.creditNote')}
      </AppText>
    </Screen>
  );
}

interface MosaicProps {
  telescope: Telescope;
  aspectRatio: number;
  flex?: number;
  children: ReactNode;
}

function Mosaic({ telescope, aspectRatio, flex, children }: MosaicProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={[styles.section, { flex }]}>
      <View style={styles.heading}>
        <AppText variant="cardTitle" role="heading">
          {t(`gallery.telescope.${telescope}.name`)}
        </AppText>
        <AppText variant="caption">{t(`gallery.telescope.${telescope}.detail`)}</AppText>
      </View>
      <View style={[styles.mosaic, { aspectRatio }]}>{children}</View>
    </View>
  );
}

interface TileGroupProps {
  direction: 'row' | 'column';
  flex?: number;
  children: ReactNode;
}

function TileGroup({ direction, flex = 1, children }: TileGroupProps): ReactElement {
  return <View style={{ flex, flexDirection: direction, gap: TILE_GAP }}>{children}</View>;
}

const useStyles = defineStyles((colors) => ({
  pair: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.md },
  section: { gap: spacing.sm },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
  mosaic: {
    gap: TILE_GAP,
    overflow: 'hidden',
    borderRadius: radii.card - spacing.xs,
    borderWidth: 1,
    borderColor: colors.glassEdge,
  },
}));
