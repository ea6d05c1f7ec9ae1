import { POSTER_LIMITS, type SkyPayload } from '../../src/api/sharingSchemas';
import { MINUTE_MS } from '../../src/astronomy/units';
import { formatDate } from '../../src/text/formatDateTime';
import { requireTown } from '../links/catalogReferences';
import { buildLinkPath } from '../links/linkAddresses';
import type { StoredLink } from '../links/linkStore';

import { createBoundedCache } from './boundedCache';
import { type Html, html } from './html';
import { type PageContext, renderPage } from './pageLayout';
import { PAGE_TEXT } from './pageText';
import { renderGuidance } from './skyGuidance';
import { renderTownAlternatives, renderTownForm, resolveTown, type TownQuery } from './townForm';

/** Guidance is computed for the next multiple of this step, so that it can be reused until then. */
const GUIDANCE_STEP_MS = 5 * MINUTE_MS;

/** Messages up to this many UTF-16 code units are set in the larger type. */
const SHORT_MESSAGE_LENGTH = 120;

const MAX_CACHED_CARD_COUNT = 2000;

/** It holds no text of a link, so a withdrawal has nothing to evict. */
const getCachedCard = createBoundedCache<Html>(MAX_CACHED_CARD_COUNT);

function renderTownCard(
  context: PageContext,
  { objectId, recipientTownId }: SkyPayload,
  query: TownQuery,
): Html {
  const nowMs = Math.ceil(context.nowMs / GUIDANCE_STEP_MS) * GUIDANCE_STEP_MS;
  const cacheKey = JSON.stringify([context.language, nowMs, objectId, recipientTownId, query]);
  return getCachedCard(cacheKey, () => {
    const choice = resolveTown(query, recipientTownId, context.language);
    return html`<section id="town" class="card lead">
      ${renderTownForm(choice, context.language)}
      ${renderGuidance({ ...context, nowMs }, choice.town, objectId)}
      ${renderTownAlternatives(choice, context.language)}
    </section>`;
  });
}

function renderMessage(message: string): Html {
  const lines = `“${message}”`.split(/\n+/).map((line) => html`<p dir="auto">${line}</p>`);
  return html`<blockquote class="${message.length > SHORT_MESSAGE_LENGTH ? 'long' : ''}">
    ${lines}
  </blockquote>`;
}

export function renderSkyPage(
  context: PageContext,
  { id, link, expiresAt, content: sky }: StoredLink<SkyPayload>,
  query: TownQuery,
): string {
  const { language } = context;
  const text = PAGE_TEXT[language].sky;
  const town = requireTown(sky.townId);
  const date = formatDate(Date.parse(sky.skyTime), town.timeZone, language, 'long');
  const overline = text.overline(sky.senderName);
  const posterPath = `${buildLinkPath('sky', id)}/poster.jpg`;

  return renderPage(context, {
    kind: 'sky',
    title: sky.title,
    description: `${overline}. ${text.invitation}`,
    link: { url: link, expiresAt, timeZone: town.timeZone, previewImageUrl: `${link}/poster.jpg` },
    body: html`<h1 class="overline">${overline}</h1>
      <a class="poster" href="${posterPath}">
        <img
          src="${posterPath}"
          alt="${text.posterDescription(sky.title, town.name, date)}"
          width="${POSTER_LIMITS.widthPx}"
          height="${POSTER_LIMITS.heightPx}"
        />
      </a>
      <div class="note">
        <p class="dedication">${text.dedication(sky.recipientLabel)}</p>
        ${sky.message && renderMessage(sky.message)}
      </div>
      ${renderTownCard(context, sky, query)}`,
  });
}
