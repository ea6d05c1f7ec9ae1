import { computeBodyAppearance } from '../../src/astronomy/appearance';
import type { HorizontalCoordinates } from '../../src/astronomy/directions';
import type { Observer } from '../../src/astronomy/observer';
import { RADIANS_PER_DEGREE } from '../../src/astronomy/units';
import type { SkyObject } from '../../src/catalog/skyObject';
import type { Language } from '../../src/text/language';

import { type Html, html } from './html';
import { PAGE_TEXT } from './pageText';

/** SVG content within the unit circle: a body turned and lit as `observer` sees it, or a star. */
export function renderObjectPicture(
  object: SkyObject | undefined,
  timeMs: number,
  observer: Observer,
): Html {
  if (object?.kind !== 'moon' && object?.kind !== 'planet') {
    return html`<radialGradient id="star-glow"
        ><stop class="glow-center" /><stop offset="1" class="glow-edge"
      /></radialGradient>
      <circle r="1" fill="url(#star-glow)" />
      <path
        class="sparkle"
        transform="scale(.7)"
        d="M0-.8Q.04-.04.8 0 .04.04 0 .8-.04.04-.8 0-.04-.04 0-.8"
      />`;
  }
  const { northPole, sunDirection } = computeBodyAppearance(object.id, timeMs, observer);
  const poleRotationDeg = Math.atan2(northPole[0], northPole[1]) / RADIANS_PER_DEGREE;
  const sunRotationDeg = -Math.atan2(sunDirection[1], sunDirection[0]) / RADIANS_PER_DEGREE;
  // With the Sun toward +x, the night side is the left half, reduced or enlarged by half an ellipse.
  const terminatorWidth = Math.abs(sunDirection[2]).toFixed(3);
  const isGibbous = sunDirection[2] > 0;
  return html`<image
      href="/static/pictures/${object.id}.webp"
      x="-1"
      y="-1"
      width="2"
      height="2"
      transform="rotate(${Math.round(poleRotationDeg)})"
    />
    ${
      object.id !== 'saturn' &&
      html`<filter id="terminator" filterUnits="userSpaceOnUse" x="-2" y="-2" width="4" height="4"
          ><feGaussianBlur stdDeviation=".03"
        /></filter>
        <clipPath id="disc"><circle r="1.005" /></clipPath>
        <g clip-path="url(#disc)">
          <path
            class="night-side"
            filter="url(#terminator)"
            transform="rotate(${Math.round(sunRotationDeg)})"
            d="M0-1.1A1.1 1.1 0 0 0 0 1.1V1A${terminatorWidth} 1 0 0 ${isGibbous ? 1 : 0} 0-1z"
          />
        </g>`
    }`;
}

/** "224° · 31° high" with the mark of a computed figure. */
export function renderAngles(
  { azimuthDeg, altitudeDeg }: HorizontalCoordinates,
  language: Language,
): Html {
  const text = PAGE_TEXT[language];
  return html`${Math.round(azimuthDeg) % 360}° ·
    <span class="angle"
      >${text.high(`${Math.round(altitudeDeg)}°`)}
      <svg class="mark" viewBox="0 0 14 14" role="img" aria-label="${text.computed}">
        <path d="m7 1.5 5.5 5.5L7 12.5 1.5 7z" /></svg
    ></span>`;
}
