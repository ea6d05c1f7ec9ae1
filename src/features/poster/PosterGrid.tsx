import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Photo } from '../../components/Photo';
import { StateCard } from '../../components/StateCard';
import { StoredList } from '../../components/StoredList';
import { Touchable } from '../../components/Touchable';
import { useOpenSky } from '../../components/useOpenSky';
import { useDocumentUri } from '../../state/useDocumentUri';
import { listPosters } from '../../storage/posterRepository';
import { type Poster, posters } from '../../storage/schema/posters';
import { defineStyles, radii, spacing } from '../../theme';

import { STORY_HEIGHT, STORY_WIDTH } from './storyLayout';

const POSTER_TABLES = [posters];

export function PosterGrid(): ReactElement {
  const { t } = useTranslation();
  const openSky = useOpenSky();

  return (
    <StoredList
      tables={POSTER_TABLES}
      listRecords={listPosters}
      columnCount={2}
      visibleRowCount={3}
      renderRecord={(poster) => <PosterTile poster={poster} />}
      emptyState={
        <StateCard
          drawing="image-outline"
          overline={t('poster.empty.overline')}
          message={t('poster.empty.message')}
          action={{ label: t('you.openSky'), onPress: openSky }}
          testID="no-posters"
        />
      }
    />
  );
}

function PosterTile({ poster }: { poster: Poster }): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const uri = useDocumentUri(poster.imagePath);

  return (
    <Touchable
      accessibilityLabel={`${poster.title}, ${poster.townName}`}
      onPress={() => navigation.navigate('PosterComposer', { posterId: poster.id })}
      style={styles.tile}
      testID="poster-tile"
    >
      <View style={styles.frame}>
        {uri ? (
          <Photo source={{ uri }} style={StyleSheet.absoluteFill} />
        ) : (
          <Icon name="image-outline" size={28} color="textCaption" />
        )}
      </View>
      <AppText variant="label" numberOfLines={1} isCentered>
        {poster.title}
      </AppText>
    </Touchable>
  );
}

const useStyles = defineStyles((colors) => ({
  tile: { gap: spacing.xs, paddingBottom: spacing.sm },
  frame: {
    aspectRatio: STORY_WIDTH / STORY_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.borderSubtle,
    backgroundColor: colors.fill,
  },
}));
