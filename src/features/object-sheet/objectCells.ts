import { minBy } from 'es-toolkit';

import { computeBodyState } from '../../astronomy/bodies';
import { createMagnitudeFigure } from '../../astronomy/figures/brightnessFigures';
import {
  createApparentSizeFigure,
  createLightTimeFigure,
  createOrbitalPeriodFigure,
  createPeakRateFigure,
  createRingTiltFigure,
  createShowerPeakFigure,
} from '../../astronomy/figures/detailFigures';
import { createDistanceFigure } from '../../astronomy/figures/distanceFigures';
import { createIlluminationFigure } from '../../astronomy/figures/positionFigures';
import { computeSkyFrame } from '../../astronomy/frames';
import type { Asterism, Constellation, Star } from '../../catalog/skyObject';
import { getStar } from '../../catalog/stars';
import type { FigureCell } from '../../components/FigureGrid';
import { formatSignificant } from '../../text/formatNumber';
import { formatDuration } from '../../text/formatQuantity';

import type { ObjectView } from './objectView';

/** A constellation's lines can borrow a neighbour's star, as those of Pegasus do Alpheratz. */
function findBrightestPatternStar(pattern: Constellation | Asterism): Star {
  const stars = pattern.segmentStarIndexes
    .map((starIndex) => getStar(starIndex))
    .filter((star) => pattern.kind === 'asterism' || star.constellationCode === pattern.code);
  return minBy(stars, ({ magnitude }) => magnitude)!;
}

function createBrightestStarCells(
  pattern: Constellation | Asterism,
  { t, language, position }: ObjectView,
): FigureCell[] {
  const star = findBrightestPatternStar(pattern);
  const magnitude = createMagnitudeFigure(star, { ...position, magnitude: star.magnitude });
  return [
    { label: t('objectSheet.brightestStar'), text: star.name[language] },
    ...(magnitude ? [{ label: t('objectSheet.itsMagnitude'), figure: magnitude }] : []),
  ];
}

function createLightTimeCells({ target, position, language, t }: ObjectView): FigureCell[] {
  const distance = createDistanceFigure(target, position);
  if (distance?.unit !== 'kilometers') return [];
  const figure = createLightTimeFigure(distance);
  // Whole minutes fit the narrow column; How We Know gives the seconds.
  const formatPhrase = (): string => formatDuration(Math.round(figure.value / 60) * 60, language);
  return [{ label: t('objectSheet.lightTime'), figure, formatPhrase }];
}

/** The figures that only this kind of object has. */
function createSpecificCells(view: ObjectView): FigureCell[] {
  const { target, timeMs, site, t } = view;
  if (target.id === 'saturn')
    return [{ label: t('objectSheet.ringTilt'), figure: createRingTiltFigure(timeMs) }];
  if (target.id === 'moon' || target.id === 'mercury' || target.id === 'venus') {
    const { illuminatedFraction } = computeBodyState(target.id, computeSkyFrame(timeMs, site));
    return [
      {
        label: t('objectSheet.lit'),
        figure: createIlluminationFigure(target.id, illuminatedFraction),
      },
    ];
  }

  switch (target.kind) {
    case 'galileanMoon':
      return [{ label: t('objectSheet.daysPerOrbit'), figure: createOrbitalPeriodFigure(target) }];
    case 'star':
      return [{ label: t('objectSheet.designation'), text: target.designation }];
    case 'deepSky':
      return target.majorAxisArcmin > 0
        ? [{ label: t('objectSheet.size'), figure: createApparentSizeFigure(target) }]
        : [];
    case 'constellation':
    case 'asterism':
      return createBrightestStarCells(target, view);
    case 'shower':
      return [
        {
          label: t('objectSheet.nextPeak'),
          figure: createShowerPeakFigure(target, timeMs, site.timeZone),
        },
        {
          label: t('objectSheet.peakRate'),
          figure: createPeakRateFigure(target),
          formatPhrase: (value) => t('objectSheet.perHour', { value }),
        },
      ];
    default:
      return createLightTimeCells(view);
  }
}

function createDistanceCells({ target, position, language, t }: ObjectView): FigureCell[] {
  const cell = { label: t('objectSheet.distance'), testID: 'object-distance' };
  const figure = createDistanceFigure(target, position);
  if (figure?.unit === 'lightYears') {
    // The unit is too long to share a line with the value, so it goes in the label.
    const formatPhrase = (): string => formatSignificant(figure.value, language, 2);
    return [{ ...cell, label: t('objectSheet.lightYearsAway'), figure, formatPhrase }];
  }
  if (figure) return [{ ...cell, figure }];
  return target.kind === 'star' || target.kind === 'deepSky'
    ? [{ ...cell, text: t('objectSheet.unknown') }]
    : [];
}

/** What the object is like: magnitude, distance and one more figure, where it has them. */
export function createObjectCells(view: ObjectView): FigureCell[] {
  const magnitude = createMagnitudeFigure(view.target, view.position);
  return [
    ...(magnitude
      ? [{ label: view.t('objectSheet.magnitude'), figure: magnitude, testID: 'object-magnitude' }]
      : []),
    ...createDistanceCells(view),
    ...createSpecificCells(view),
  ];
}
