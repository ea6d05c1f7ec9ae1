import {
  computeGeocentricState,
  type Ephemeris,
  type GeocentricState,
} from '../../src/astronomy/bodies';
import { getNameInSentence } from '../../src/astronomy/figures/sentenceName';
import { computeZhr } from '../../src/astronomy/meteors';
import { computeObjectPosition, isSolarSystemBody } from '../../src/astronomy/objectPosition';
import { runToCompletion } from '../../src/astronomy/slices';
import type { SkyPoint } from '../../src/astronomy/tonight/candidates';
import { rankSights } from '../../src/astronomy/tonight/sights';
import { findTonight } from '../../src/astronomy/twilight';
import { EVENING_DURATION_MS, findViewingTime } from '../../src/astronomy/viewingTime';
import { estimateSkyDarkness } from '../../src/catalog/nightLights';
import { getSkyObject } from '../../src/catalog/objects';
import type { SkyObject } from '../../src/catalog/skyObject';
import type { Town } from '../../src/catalog/towns';
import { describeWhereToLook } from '../../src/text/describeDirection';
import { formatDate, formatTime } from '../../src/text/formatDateTime';
import { capitalize, type Language } from '../../src/text/language';

import { createBoundedCache } from './boundedCache';
import { type Html, html } from './html';
import { renderAngles, renderObjectPicture } from './objectPicture';
import type { PageContext } from './pageLayout';
import { PAGE_TEXT } from './pageText';
import { renderSkyDial } from './skyDial';

const NAKED_EYE_MAGNITUDE = 5.5;

/** A day of samples takes about 1,000 entries, and each town's dusk adds seven. */
const MAX_CACHED_STATE_COUNT = 20_000;

const getCachedState = createBoundedCache<GeocentricState>(MAX_CACHED_STATE_COUNT);

/** Every town's night is sampled at the same UTC instants, so the towns share these states. */
const sharedEphemeris: Ephemeris = (id, timeMs) =>
  getCachedState(`${id} ${timeMs}`, () => computeGeocentricState(id, timeMs));

/** Undefined for the Sun, a shower outside its active period, and an id outside the catalogue. */
function findNightObject(objectId: string | undefined, nowMs: number): SkyObject | undefined {
  const object = objectId === undefined ? undefined : getSkyObject(objectId);
  const isInactiveShower = object?.kind === 'shower' && computeZhr(object, nowMs) === 0;
  return object?.kind === 'sun' || isInactiveShower ? undefined : object;
}

function isTooFaint(object: SkyObject, timeMs: number, town: Town): boolean {
  if (['invisible', 'spacecraft', 'galileanMoon'].includes(object.kind)) return true;
  return (computeObjectPosition(object, timeMs, town).magnitude ?? 0) > NAKED_EYE_MAGNITUDE;
}

function renderDirections(
  { language, nowMs }: PageContext,
  town: Town,
  object: SkyObject,
  point: SkyPoint,
  occasion: string,
): Html {
  const formatWeekday = (timeMs: number): string =>
    formatDate(timeMs, town.timeZone, language, 'weekday');
  const weekday = formatWeekday(point.timeMs);
  return html`<div class="guidance">
    ${renderSkyDial(language, { point, picture: renderObjectPicture(object, point.timeMs, town) })}
    <div>
      <p class="overline">${object.name[language]} · ${occasion}</p>
      <h2>${describeWhereToLook(point, language)}</h2>
      <p class="figures">
        ${weekday !== formatWeekday(nowMs) && weekday} ${formatTime(point.timeMs, town.timeZone)} ·
        ${renderAngles(point, language)}
      </p>
      ${isTooFaint(object, point.timeMs, town) && html`<p class="figures">${PAGE_TEXT[language].sky.tooFaint}</p>`}
    </div>
  </div>`;
}

function renderNotice(language: Language, heading: string, detail?: string): Html {
  return html`<div class="guidance">
    ${renderSkyDial(language)}
    <div>
      <p class="overline">${PAGE_TEXT[language].sky.promptOverline}</p>
      <h2>${heading}</h2>
      ${detail && html`<p class="figures">${detail}</p>`}
    </div>
  </div>`;
}

function renderBestSight(context: PageContext, town: Town): Html {
  const text = PAGE_TEXT[context.language].sky;
  const night = findTonight(context.nowMs, town);
  if (!night) return renderNotice(context.language, text.noDarkness(town.name));
  // Only the evening competes for the best sight, so the rest of the night is not sampled.
  const evening = { ...night, endMs: Math.min(night.endMs, night.startMs + EVENING_DURATION_MS) };
  const conditions = {
    observer: town,
    skyDarkness: estimateSkyDarkness(town.latitudeDeg, town.longitudeDeg),
    cloudForecast: null,
    ephemeris: sharedEphemeris,
  };
  const { bestSight } = runToCompletion(rankSights(evening, conditions, []));
  const object = getSkyObject(bestSight.objectId);
  if (!object) throw new Error(`The best sight ${bestSight.objectId} is not in the catalogue`);
  return renderDirections(context, town, object, bestSight.peak, text.bestSight);
}

/**
 * When and where to look for the sent object from `town`. The town's own best sight is given when
 * the object cannot be seen there, is a satellite or plane, or when the sky has none.
 */
export function renderGuidance(
  context: PageContext,
  town: Town | undefined,
  objectId: string | undefined,
): Html {
  const { language, nowMs } = context;
  const text = PAGE_TEXT[language].sky;
  const object = findNightObject(objectId, nowMs);
  if (!town)
    return renderNotice(
      language,
      text.prompt(object && getNameInSentence(object, language)),
      text.promptDetail,
    );
  if (!object) return renderBestSight(context, town);

  const viewing = findViewingTime(object, nowMs, town);
  if ('point' in viewing)
    return renderDirections(context, town, object, viewing.point, text[viewing.status]);
  if (viewing.status === 'noDarkness') return renderNotice(language, text.noDarkness(town.name));

  // The Moon and the planets move north and south, so for them "never" would be untrue.
  const reason =
    viewing.status === 'neverRises' && isSolarSystemBody(object) ? 'staysDown' : viewing.status;
  const absence = capitalize(
    text[reason](getNameInSentence(object, language), town.name),
    language,
  );
  return html`<p class="absence">${absence}</p>
    ${renderBestSight(context, town)}`;
}
