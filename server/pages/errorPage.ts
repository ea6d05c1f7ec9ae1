import type { HttpError } from '../errors';

import { html } from './html';
import { type PageContext, renderPage } from './pageLayout';
import { PAGE_TEXT } from './pageText';

function classifyError({
  statusCode,
  code,
}: HttpError): 'expired' | 'withdrawn' | 'unknown' | 'unavailable' {
  if (code === 'expired' || code === 'withdrawn') return code;
  return statusCode === 429 || statusCode >= 500 ? 'unavailable' : 'unknown';
}

export function renderErrorPage(context: PageContext, error: HttpError): string {
  const kind = classifyError(error);
  const { errors } = PAGE_TEXT[context.language];
  const { overline, title, message } = errors[kind];
  const body = html`<svg class="drawing ${kind}" viewBox="0 0 260 130" aria-hidden="true">
      <linearGradient id="dome" x2="0" y2="1">
        <stop class="dome-top" />
        <stop offset="1" class="dome-bottom" />
      </linearGradient>
      <path class="dome" d="M25 120a105 105 0 0 1 210 0z" fill="url(#dome)" />
      <path class="stars" d="M84 62h0M108 38h0M150 30h0M186 56h0M62 96h0M204 88h0M132 70h0" />
      <path class="trail" d="M8 104Q96 20 172 104" />
      <path class="star" d="M176 96q1 12 11 13-10 1-11 13-1-12-11-13 10-1 11-13" />
      <path class="cloud" d="M104 104a17 17 0 0 1 2-34 25 25 0 0 1 47-6 20 20 0 0 1 7 40z" />
      <path class="horizon" d="M0 120h260" />
    </svg>
    <p class="overline">${overline}</p>
    <h1>${title}</h1>
    <p>${message}</p>
    ${kind === 'unavailable' && html`<a class="button" href="">${errors.tryAgain}</a>`}`;
  return renderPage(context, { kind: 'error', title, description: message, body });
}
