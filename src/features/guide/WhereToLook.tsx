import type { ReactElement } from 'react';

import { createPositionFigure, ORBIT_METHOD } from '../../astronomy/figures/positionFigures';
import type { ObjectPosition, SkyTarget } from '../../astronomy/objectPosition';
import type { Method } from '../../catalog/figure';
import { FigureValue } from '../../components/FigureValue';
import { useLanguage } from '../../i18n';
import { describeWhereToLook } from '../../text/describeDirection';
import { DEAD_RECKONING_METHOD } from '../live';

/** A live object's position is far less certain than a catalogue object's. */
const LIVE_POSITION_METHODS: Partial<Record<SkyTarget['kind'], Method>> = {
  satellite: ORBIT_METHOD,
  aircraft: DEAD_RECKONING_METHOD,
};

interface WhereToLookProps {
  target: SkyTarget;
  position: ObjectPosition;
  variant: 'caption' | 'label';
}

/** "Look west, halfway up: 41°". */
export function WhereToLook({ target, position, variant }: WhereToLookProps): ReactElement {
  const language = useLanguage();
  // An object is up while its centre is still just below the horizon.
  const point = { ...position, altitudeDeg: Math.max(position.altitudeDeg, 0) };
  return (
    <FigureValue
      figure={createPositionFigure(target.id, point, LIVE_POSITION_METHODS[target.kind])}
      formatPhrase={(value) => `${describeWhereToLook(point, language)}: ${value}`}
      variant={variant}
      testID="guide-position"
    />
  );
}
