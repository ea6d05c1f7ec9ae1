import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { isEclipseEvent } from '../../astronomy/events/localEvents';
import type { SkyEvent } from '../../astronomy/events/skyEvent';
import { useSite } from '../../state/siteStore';
import { ObjectPicture } from '../pictures';

import { EclipseDisc } from './EclipseDisc';

/** The size of each planet of a pair, as a share of the picture. */
const PAIR_SCALE = 0.58;

export function EventPicture({ event, size }: { event: SkyEvent; size: number }): ReactElement {
  const moment = { observer: useSite(), timeMs: event.viewing.timeMs };
  if (isEclipseEvent(event)) {
    return (
      <EclipseDisc occulter={event.local.occulter} phase={event.local.bestPhase} size={size} />
    );
  }
  if (event.kind !== 'conjunction') {
    return <ObjectPicture objectId={event.viewing.objectId} size={size} {...moment} />;
  }
  return (
    <View style={{ width: size, height: size }}>
      {event.planetIds.map((planetId, index) => (
        <View key={planetId} style={index > 0 && styles.partner}>
          <ObjectPicture objectId={planetId} size={Math.round(size * PAIR_SCALE)} {...moment} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ partner: { position: 'absolute', right: 0, bottom: 0 } });
