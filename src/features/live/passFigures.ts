import { SATELLITE_MAGNITUDE_METHOD } from '../../astronomy/figures/brightnessFigures';
import { createPositionFigure, ORBIT_METHOD } from '../../astronomy/figures/positionFigures';
import type { VisiblePass } from '../../astronomy/satellites/visiblePasses';
import type { Figure } from '../../catalog/figure';

import { CLOUD_METHOD } from './liveMethods';

export function createPeakFigure({ objectId, peak }: VisiblePass): Figure {
  return createPositionFigure(objectId, peak, ORBIT_METHOD);
}

export function createPassMagnitudeFigure({ objectId, peak }: VisiblePass): Figure {
  return {
    unit: 'magnitude',
    value: peak.magnitude,
    caption: {
      en: 'its magnitude at the top of the pass: the lower, the brighter',
      tr: 'kadir, geçişin en yüksek noktasında: sayı küçüldükçe parlaklık artar',
    },
    method: SATELLITE_MAGNITUDE_METHOD,
    objectId,
  };
}

export function createPassDurationFigure({ objectId, startMs, endMs }: VisiblePass): Figure {
  return {
    unit: 'seconds',
    value: Math.round((endMs - startMs) / 10_000) * 10,
    caption: {
      en: 'in sunlight and more than 10° up',
      tr: 'boyunca güneş ışığında ve 10°’den yüksekte',
    },
    method: ORBIT_METHOD,
    objectId,
  };
}

export function createCloudFigure(cloudFraction: number): Figure {
  return {
    unit: 'fraction',
    value: cloudFraction,
    caption: {
      en: 'of the sky is forecast to be under cloud',
      tr: 'gökyüzünün bulutlu olması beklenen bölümü',
    },
    method: CLOUD_METHOD,
  };
}
