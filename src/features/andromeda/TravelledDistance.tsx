import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { MINUTE_MS } from '../../astronomy/units';
import { FigureValue } from '../../components/FigureValue';
import { useIsScreenVisible } from '../../components/useIsScreenVisible';
import { useCurrentTime } from '../../state/useCurrentTime';
import type { TextVariant } from '../../theme';

import { createTravelFigure } from './messageProgress';

/** Ticks once a second while its screen is visible. */
export function TravelledDistance({
  sentAtMs,
  variant,
}: {
  sentAtMs: number;
  variant: TextVariant;
}): ReactElement {
  const nowMs = useCurrentTime(useIsScreenVisible() ? 1000 : MINUTE_MS);
  return (
    <FigureValue
      figure={createTravelFigure(sentAtMs, nowMs)}
      variant={variant}
      style={styles.figure}
      testID="andromeda-distance"
    />
  );
}

const styles = StyleSheet.create({ figure: { alignSelf: 'flex-start' } });
