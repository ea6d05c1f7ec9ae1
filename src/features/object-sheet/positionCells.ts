import {
  createPositionFigure,
  createTimeFigure,
  HORIZON_TIME_METHOD,
  ORBIT_METHOD,
} from '../../astronomy/figures/positionFigures';
import { isMovingObject, isSolarSystemBody } from '../../astronomy/objectPosition';
import { findRiseAndSet } from '../../astronomy/riseSet';
import type { FigureCell } from '../../components/FigureGrid';
import { abbreviateAzimuth } from '../../text/describeDirection';

import type { ObjectView } from './objectView';

const CROSSING_CAPTIONS = {
  rise: { en: 'when it rises above your horizon', tr: 'ufkundan doğduğu an' },
  set: { en: 'when it sets below your horizon', tr: 'ufkunda battığı an' },
};

function createDirectionCell({ target, position, isNow, language, t }: ObjectView): FigureCell {
  const direction = abbreviateAzimuth(position.azimuthDeg, language);
  return {
    label: t(isNow ? 'objectSheet.now' : 'objectSheet.then'),
    figure: createPositionFigure(
      target.id,
      position,
      target.kind === 'satellite' ? ORBIT_METHOD : undefined,
    ),
    formatPhrase: (value) =>
      t(position.altitudeDeg < 0 ? 'objectSheet.down' : 'objectSheet.up', { direction, value }),
    testID: 'object-direction',
  };
}

function createCrossingCell(
  crossing: 'rise' | 'set',
  label: string,
  crossingMs: number | null,
  { target, site, t }: ObjectView,
): FigureCell {
  if (crossingMs === null) return { label, text: t('objectSheet.anotherDay') };
  const figure = createTimeFigure(
    crossingMs,
    site.timeZone,
    CROSSING_CAPTIONS[crossing],
    HORIZON_TIME_METHOD,
  );
  return { label, figure: { ...figure, objectId: target.id } };
}

/** Where the object is, between its rising and its setting. */
export function createPositionCells(view: ObjectView): FigureCell[] {
  const { target, timeMs, site, t } = view;
  // A plane's position comes from live reports, which its own details present.
  if (isMovingObject(target)) return target.kind === 'satellite' ? [createDirectionCell(view)] : [];

  const riseAndSet = findRiseAndSet(target, timeMs, site);
  if (riseAndSet.status !== 'crossesHorizon') {
    const duration =
      isSolarSystemBody(target) || target.kind === 'galileanMoon' ? 'today' : 'always';
    return [
      createDirectionCell(view),
      {
        label: t('objectSheet.riseAndSet'),
        text: t(`objectSheet.${riseAndSet.status}.${duration}`),
      },
    ];
  }
  const { riseMs, setMs } = riseAndSet;
  const hasRisen = riseMs === null || riseMs <= timeMs;
  return [
    createCrossingCell(
      'rise',
      t(hasRisen ? 'objectSheet.rose' : 'objectSheet.rises'),
      riseMs,
      view,
    ),
    createDirectionCell(view),
    createCrossingCell('set', t('objectSheet.sets'), setMs, view),
  ];
}
