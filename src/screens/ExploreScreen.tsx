import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DarkSkyCard } from '../features/dark-sky';
import { EventsCard } from '../features/events';
import { GalleryCard } from '../features/gallery';
import { JourneyCards } from '../features/journeys';
import { DeepSpaceLinkCard, PassesCard, SunCard } from '../features/live';
import { ExploreMap } from '../features/map';
import { spacing } from '../theme';

export function ExploreScreen(): ReactElement {
  return (
    <ExploreMap>
      <JourneyCards>
        <GalleryCard />
      </JourneyCards>
      <EventsCard />
      <DarkSkyCard />
      <PassesCard />
      <View style={styles.pair}>
        <DeepSpaceLinkCard style={styles.half} />
        <SunCard style={styles.half} />
      </View>
    </ExploreMap>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', gap: spacing.sm + 2 },
  half: { flex: 1 },
});
