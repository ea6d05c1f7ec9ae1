import type { ReadonlyVec3 } from 'gl-matrix';

import type { SkyTarget } from '../../astronomy/objectPosition';
import { type Language, toUpperCase } from '../../text/language';
import { computeStarLabelColor, SKY_COLORS } from '../skyColors';

import { createTextRun, type TextRun, type TextStyle } from './textRun';

const BODY_TEXT: TextStyle = { font: 'interSemiBold', size: 13, tracking: 0.1 };
const OBJECT_TEXT: TextStyle = { font: 'interMedium', size: 11, tracking: 0.25 };
const FIGURE_TEXT: TextStyle = { font: 'cinzel', size: 12, tracking: 2 };

export function createLabelRun(source: SkyTarget, language: Language, textScale: number): TextRun {
  const name = source.name[language];
  switch (source.kind) {
    case 'sun':
    case 'moon':
    case 'planet':
      return createTextRun(name, BODY_TEXT, textScale);
    case 'constellation':
    case 'asterism':
      // Cinzel's lower case is small capitals, in which the Turkish i and ı look alike.
      return createTextRun(toUpperCase(name, language), FIGURE_TEXT, textScale);
    case 'star':
      return createTextRun(
        source.hasProperName ? name : source.designation,
        OBJECT_TEXT,
        textScale,
      );
    default:
      return createTextRun(name, OBJECT_TEXT, textScale);
  }
}

/** The colour at night of an object's label and marker. */
export function getObjectColor(source: SkyTarget): ReadonlyVec3 {
  switch (source.kind) {
    case 'star':
      return computeStarLabelColor(source.colorIndex);
    case 'constellation':
    case 'asterism':
      return SKY_COLORS.constellationName;
    case 'deepSky':
      return SKY_COLORS.deepSky;
    case 'satellite':
    case 'aircraft':
      return SKY_COLORS.movingObject;
    case 'spacecraft':
    case 'invisible':
      return SKY_COLORS.invisibleLayer;
    default:
      return SKY_COLORS.highlight;
  }
}
