import { type HorizontalCoordinates } from '../../src/astronomy/directions';
import { RADIANS_PER_DEGREE } from '../../src/astronomy/units';
import { abbreviateAzimuth } from '../../src/text/describeDirection';
import type { Language } from '../../src/text/language';

import { type Html, html } from './html';

const HORIZON_RADIUS = 48;
const LETTER_RADIUS = 57;
const WEDGE_HALF_ANGLE_DEG = 22;

/** The sky seen from below, so east is on the left. */
function formatPoint(azimuthDeg: number, radius: number): string {
  const azimuthRad = azimuthDeg * RADIANS_PER_DEGREE;
  return `${(-radius * Math.sin(azimuthRad)).toFixed(1)} ${(-radius * Math.cos(azimuthRad)).toFixed(1)}`;
}

function renderTarget({ azimuthDeg, altitudeDeg }: HorizontalCoordinates, picture: Html): Html {
  const center = formatPoint(azimuthDeg, HORIZON_RADIUS * (1 - altitudeDeg / 90));
  const wedgeStart = formatPoint(azimuthDeg - WEDGE_HALF_ANGLE_DEG, HORIZON_RADIUS);
  const wedgeEnd = formatPoint(azimuthDeg + WEDGE_HALF_ANGLE_DEG, HORIZON_RADIUS);
  return html`<path
      class="wedge"
      d="M0 0L${wedgeStart}A${HORIZON_RADIUS} ${HORIZON_RADIUS} 0 0 0 ${wedgeEnd}z"
    />
    <path class="thread" d="M0 0L${center}" />
    <g transform="translate(${center})"
      ><circle class="target" r="10" /><g transform="scale(7.5)">${picture}</g></g
    >`;
}

/** A round chart of the whole sky, with the zenith at its centre. */
export function renderSkyDial(
  language: Language,
  target?: { point: HorizontalCoordinates; picture: Html },
): Html {
  return html`<svg class="dial" viewBox="-65 -65 130 130" aria-hidden="true">
    <radialGradient id="dial-sky">
      <stop offset=".2" class="dome-top" />
      <stop offset="1" class="dome-bottom" />
    </radialGradient>
    <circle class="dome" r="${HORIZON_RADIUS}" fill="url(#dial-sky)" />
    <circle class="grid" r="32" />
    <circle class="grid" r="16" />
    <circle class="zenith" r="2" />
    ${[0, 90, 180, 270].map(
      (azimuthDeg) =>
        html`<text transform="translate(${formatPoint(azimuthDeg, LETTER_RADIUS)})"
          >${abbreviateAzimuth(azimuthDeg, language)}</text
        >`,
    )}
    ${target && renderTarget(target.point, target.picture)}
  </svg>`;
}
