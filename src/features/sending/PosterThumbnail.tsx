import type { ReactElement } from 'react';

import { POSTER_LIMITS } from '../../api/sharingSchemas';
import { Photo } from '../../components/Photo';
import { useDocumentUri } from '../../state/useDocumentUri';
import type { Poster } from '../../storage/schema/posters';
import { defineStyles } from '../../theme';

export function PosterThumbnail({
  poster,
  width,
}: {
  poster: Poster;
  width: number;
}): ReactElement {
  const styles = useStyles();
  const uri = useDocumentUri(poster.imagePath);
  const height = (width * POSTER_LIMITS.heightPx) / POSTER_LIMITS.widthPx;
  return (
    <Photo
      source={uri}
      accessibilityLabel={poster.title}
      style={[styles.thumbnail, { width, height }]}
    />
  );
}

const useStyles = defineStyles((colors) => ({
  thumbnail: {
    overflow: 'hidden',
    borderRadius: 6,
    borderWidth: 1,
    borderColor: colors.borderSubtle,
    backgroundColor: colors.surface,
  },
}));
