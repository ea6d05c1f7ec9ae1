import type { ReadonlyVec3 } from 'gl-matrix';

import { computeBodyState } from '../../../astronomy/bodies';
import type { SkyFrame } from '../../../astronomy/frames';
import { applyRefraction } from '../../../astronomy/refraction';
import { CONSTELLATIONS } from '../../../catalog/constellations';
import { SOLAR_SYSTEM_BODIES } from '../../../catalog/solarSystem';
import { getStar, getStarTable, NAMED_STARS } from '../../../catalog/stars';
import type { ScreenRect } from '../../../rendering/skyScene';
import type { Language } from '../../../text/language';
import type { Point } from '../drawings/svgPaths';

import { computeApparentDirection, projectToChart } from './chartGeometry';

type ChartLabelKind = 'body' | 'star' | 'constellation';

export const LABEL_HEIGHT = 14;
/** A generous mean advance of each kind's font, in points. */
const CHARACTER_WIDTHS: Record<ChartLabelKind, number> = {
  body: 6.9,
  star: 6.3,
  constellation: 9.2,
};
const MAX_LABEL_COUNTS: Record<ChartLabelKind, number> = { body: 7, star: 7, constellation: 3 };
const MAX_BODY_MAGNITUDE = 2;
const MAX_STAR_MAGNITUDE = 1.4;
const POLARIS_HIP = 11767;
const POINT_CLEARANCE = 5;
/** The drawn radius of the Sun and the Moon, with a margin, as a share of the chart's radius. */
const DISC_CLEARANCE_RATIO = 0.075;
const RIM_CLEARANCE = 3;

export interface ChartLabel {
  kind: ChartLabelKind;
  text: string;
  /** In points from the centre of the chart. */
  rect: ScreenRect;
  /** The side of `rect` that faces the object. */
  alignment: 'left' | 'center' | 'right';
}

interface Candidate {
  kind: ChartLabelKind;
  text: string;
  direction: ReadonlyVec3;
  clearance: number;
}

/** The objects above the horizon that may be labelled, most important first. */
function listCandidates(frame: SkyFrame, radius: number, language: Language): Candidate[] {
  const bodies = SOLAR_SYSTEM_BODIES.flatMap(({ id, kind, name }): Candidate[] => {
    const { direction, magnitude } = computeBodyState(id, frame);
    const clearance = kind === 'planet' ? POINT_CLEARANCE + 1 : DISC_CLEARANCE_RATIO * radius;
    applyRefraction(direction, direction);
    return magnitude < MAX_BODY_MAGNITUDE
      ? [{ kind: 'body', text: name[language], direction, clearance }]
      : [];
  });
  const { hip, magnitude } = getStarTable();
  const stars = NAMED_STARS.filter(
    ({ starIndex }) => magnitude[starIndex]! < MAX_STAR_MAGNITUDE || hip[starIndex] === POLARIS_HIP,
  ).map(({ starIndex, name }): Candidate => ({
    kind: 'star',
    text: name[language],
    direction: computeApparentDirection(getStar(starIndex), frame),
    clearance: POINT_CLEARANCE,
  }));
  const constellations = CONSTELLATIONS.filter(({ rank }) => rank === 1)
    .map((constellation): Candidate => ({
      kind: 'constellation',
      text: constellation.name[language],
      direction: computeApparentDirection(constellation, frame),
      clearance: 0,
    }))
    .sort((first, second) => second.direction[2] - first.direction[2]);
  return [...bodies, ...stars, ...constellations].filter(({ direction }) => direction[2] > 0);
}

/** Right, left, below, above; a constellation's name is only centred on its figure. */
function listPlacements({ kind, text, clearance }: Candidate, { x, y }: Point): ChartLabel[] {
  const width = text.length * CHARACTER_WIDTHS[kind];
  const createLabel = (left: number, top: number, alignment: ChartLabel['alignment']) => ({
    kind,
    text,
    alignment,
    rect: { x: left, y: top, width, height: LABEL_HEIGHT },
  });
  const middleTop = y - LABEL_HEIGHT / 2;
  if (kind === 'constellation') return [createLabel(x - width / 2, middleTop, 'center')];
  return [
    createLabel(x + clearance, middleTop, 'left'),
    createLabel(x - clearance - width, middleTop, 'right'),
    createLabel(x - width / 2, y + clearance, 'center'),
    createLabel(x - width / 2, y - clearance - LABEL_HEIGHT, 'center'),
  ];
}

function isInsideCircle({ x, y, width, height }: ScreenRect, radius: number): boolean {
  return Math.hypot(Math.max(-x, x + width), Math.max(-y, y + height)) <= radius;
}

function doRectsOverlap(first: ScreenRect, second: ScreenRect): boolean {
  return (
    first.x < second.x + second.width &&
    second.x < first.x + first.width &&
    first.y < second.y + second.height &&
    second.y < first.y + first.height
  );
}

/** Names the brightest objects. No label covers another label or a named object, or leaves the rim. */
export function layOutChartLabels(
  frame: SkyFrame,
  radius: number,
  language: Language,
): ChartLabel[] {
  const candidates = listCandidates(frame, radius, language);
  const occupiedRects = candidates
    .filter(({ kind }) => kind !== 'constellation')
    .map(({ direction, clearance }) => {
      const { x, y } = projectToChart(direction, radius);
      const halfSide = clearance - 1;
      return { x: x - halfSide, y: y - halfSide, width: 2 * halfSide, height: 2 * halfSide };
    });
  const labels: ChartLabel[] = [];
  for (const candidate of candidates) {
    const labelCount = labels.filter(({ kind }) => kind === candidate.kind).length;
    if (labelCount >= MAX_LABEL_COUNTS[candidate.kind]) continue;
    const label = listPlacements(candidate, projectToChart(candidate.direction, radius)).find(
      ({ rect }) =>
        isInsideCircle(rect, radius - RIM_CLEARANCE) &&
        !occupiedRects.some((occupied) => doRectsOverlap(rect, occupied)),
    );
    if (label) {
      labels.push(label);
      occupiedRects.push(label.rect);
    }
  }
  return labels;
}
