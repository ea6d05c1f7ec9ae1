import type { MomentPayload } from '../../src/api/sharingSchemas';
import {
  getMomentPhase,
  MOMENT_DURATION_MS,
  splitCountdown,
} from '../../src/astronomy/momentCountdown';
import { computeObjectPosition } from '../../src/astronomy/objectPosition';
import { getSkyObject } from '../../src/catalog/objects';
import type { SkyObject } from '../../src/catalog/skyObject';
import type { Town } from '../../src/catalog/towns';
import { isWestOf } from '../../src/rendering/momentScene';
import { APP_URL_PREFIX } from '../../src/services/links';
import { describeAltitude, describeAzimuth } from '../../src/text/describeDirection';
import { formatDate, formatTime } from '../../src/text/formatDateTime';
import { capitalize, type Language } from '../../src/text/language';
import { requireTown } from '../links/catalogReferences';
import { buildLinkPath } from '../links/linkAddresses';
import type { StoredLink } from '../links/linkStore';

import { type Html, html } from './html';
import { renderMomentScene } from './momentSceneSvg';
import { renderAngles, renderObjectPicture } from './objectPicture';
import { type PageContext, renderPage } from './pageLayout';
import { PAGE_TEXT } from './pageText';
import { renderTownAlternatives, renderTownForm, resolveTown, type TownQuery } from './townForm';

/** Holds every phase and unit. The stylesheet shows the current ones, and countdown.js advances them. */
function renderCountdown(
  { language, nowMs }: PageContext,
  startsAtMs: number,
  senderName: string | undefined,
): Html {
  const text = PAGE_TEXT[language].moment;
  const parts = splitCountdown(startsAtMs - nowMs);
  const units = Object.entries(text.units).map(([unit, unitName]) => {
    const part = parts.find((candidate) => candidate.unit === unit);
    return html`<span data-unit="${unit}" ${!part && html`hidden`}
      ><b>${part?.amount}</b> ${unitName}
    </span>`;
  });
  return html`<section
    id="countdown"
    data-phase="${getMomentPhase(startsAtMs, nowMs)}"
    data-remaining-ms="${startsAtMs - nowMs}"
    data-duration-ms="${MOMENT_DURATION_MS}"
  >
    <div class="scheduled">
      <p class="prose">${text.scheduled(senderName)}</p>
      <p class="counter" role="timer">${units}</p>
    </div>
    <div class="live">
      <p class="prose">${text.liveDetail}</p>
      <h2>${text.live(senderName)}</h2>
    </div>
    <div class="done"><h2>${text.done}</h2></div>
  </section>`;
}

function renderParticipant(
  language: Language,
  name: string | undefined,
  town: Town,
  startsAtMs: number,
  object: SkyObject | undefined,
): Html {
  const position = object && computeObjectPosition(object, startsAtMs, town);
  return html`<div>
    <p class="overline">${name && html`<bdi>${name}</bdi> · `}${town.name}</p>
    <p class="local-time">${formatTime(startsAtMs, town.timeZone)}</p>
    <p class="figures">${formatDate(startsAtMs, town.timeZone, language, 'weekdayDayMonth')}</p>
    ${
      position &&
      html`<p>
        ${capitalize(describeAzimuth(position.azimuthDeg, language), language)},
        ${describeAltitude(position.altitudeDeg, language)}
      </p>`
    }
    ${position?.isUp && html`<p class="figures">${renderAngles(position, language)}</p>`}
  </div>`;
}

/** "Lisbon: Friday 15 January, 19:00 · Istanbul: Friday 15 January, 22:00". */
export function describeLocalTimes(moment: MomentPayload, language: Language): string {
  const startsAtMs = Date.parse(moment.startsAt);
  return [moment.personTownId, moment.townId]
    .map(requireTown)
    .map(
      ({ name, timeZone }) =>
        `${name}: ${formatDate(startsAtMs, timeZone, language, 'weekdayDayMonth')}, ${formatTime(startsAtMs, timeZone)}`,
    )
    .join(' · ');
}

export function renderMomentPage(
  context: PageContext,
  { id, link, expiresAt, content: moment }: StoredLink<MomentPayload>,
  query: TownQuery,
): string {
  const { config, language, nowMs } = context;
  const text = PAGE_TEXT[language].moment;
  const startsAtMs = Date.parse(moment.startsAt);
  const isOver = getMomentPhase(startsAtMs, nowMs) === 'done';
  const choice = resolveTown(query, moment.personTownId, language);
  const recipientTown = choice.town ?? requireTown(moment.personTownId);
  const senderTown = requireTown(moment.townId);
  const object = moment.objectId === undefined ? undefined : getSkyObject(moment.objectId);
  const isUpForBoth =
    object &&
    [recipientTown, senderTown].every(
      (town) => computeObjectPosition(object, startsAtMs, town).isUp,
    );
  const objectCaption = isUpForBoth ? text.upForBoth : text.notUpForBoth;

  const participants = [
    { town: recipientTown, name: moment.personLabel },
    { town: senderTown, name: moment.senderName },
  ];
  if (!isWestOf(recipientTown, senderTown)) participants.reverse();

  return renderPage(context, {
    kind: 'moment',
    title: text.title(moment.senderName),
    description: describeLocalTimes(moment, language),
    link: {
      url: link,
      expiresAt,
      timeZone: recipientTown.timeZone,
      previewImageUrl: `${config.publicUrl}/static/pictures/moment-preview.jpg`,
    },
    head: html`<script type="module" src="/static/countdown.js"></script>`,
    body: html`<h1 class="overline">${text.overline}</h1>
      <div class="scene">
        ${renderMomentScene([recipientTown, senderTown], renderObjectPicture(object, startsAtMs, recipientTown))}
        <div class="caption">
          <h2>${object?.name[language] ?? text.noObject}</h2>
          <p>${object ? objectCaption : text.noObjectDetail}</p>
        </div>
      </div>
      ${renderCountdown(context, startsAtMs, moment.senderName)}
      <section class="card participants">
        ${participants.map(({ name, town }) => renderParticipant(language, name, town, startsAtMs, object))}
      </section>
      ${
        !isOver &&
        html`<div class="actions">
            <a class="button primary" href="${buildLinkPath('moment', id)}/calendar.ics"
              >${text.addToCalendar}</a
            >
            <a class="button" href="${APP_URL_PREFIX}m/${id}">${text.openInApp}</a>
          </div>
          <section id="town">
            <p class="figures">${text.elsewhere}</p>
            ${renderTownForm(choice, language)} ${renderTownAlternatives(choice, language)}
          </section>`
      }`,
  });
}
