import { formatDate } from '../../src/text/formatDateTime';
import type { Language } from '../../src/text/language';
import { defaultPalette } from '../../src/theme/palettes';
import type { ServerConfig } from '../config';

import { type Html, html } from './html';
import { PAGE_TEXT } from './pageText';

export interface PageContext {
  config: ServerConfig;
  language: Language;
  nowMs: number;
}

interface PageContent {
  title: string;
  description: string;
  /** The class of the main element. */
  kind: 'sky' | 'moment' | 'error';
  body: Html;
  head?: Html;
  /** Absent on an error page. */
  link?: { url: string; expiresAt: string; timeZone: string; previewImageUrl: string };
}

function renderFooter({ config, language }: PageContext, link: PageContent['link']): Html {
  const text = PAGE_TEXT[language];
  const reportUrl =
    link &&
    config.reportEmail &&
    `mailto:${config.reportEmail}?subject=${encodeURIComponent(link.url)}`;
  return html`<footer>
    <div class="footer-row">
      <span class="wordmark" lang="en"
        ><img src="/static/brand/logo.svg" alt="" width="24" height="24" />STARTHREAD</span
      >
      ${link && html`<span>${text.lastsUntil(formatDate(Date.parse(link.expiresAt), link.timeZone, language))}</span>`}
    </div>
    <div class="footer-links">
      ${config.appStoreUrl && html`<a href="${config.appStoreUrl}">${text.getApp} · App Store</a>`}
      ${config.playStoreUrl && html`<a href="${config.playStoreUrl}">${text.getApp} · Google Play</a>`}
      ${reportUrl && html`<a href="${reportUrl}">${text.report}</a>`}
    </div>
    ${
      link &&
      html`<details>
        <summary>${text.about.title}</summary>
        <p>${text.about.method}</p>
        <p>${text.about.credits}</p>
      </details>`
    }
  </footer>`;
}

export function renderPage(
  context: PageContext,
  { title, description, kind, head, body, link }: PageContent,
): string {
  return html`<!doctype html>
    <html lang="${context.language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="robots" content="noindex, nofollow" />
        <meta name="theme-color" content="${defaultPalette.background}" />
        <title>${title} · Starthread</title>
        <meta property="og:site_name" content="Starthread" />
        <meta property="og:type" content="website" />
        <meta property="og:title" content="${title}" />
        <meta property="og:description" content="${description}" />
        ${
          link &&
          html`<meta property="og:url" content="${link.url}" />
            <meta property="og:image" content="${link.previewImageUrl}" />
            <meta name="twitter:card" content="summary_large_image" />`
        }
        <link rel="icon" href="/static/brand/logo.svg" />
        <link rel="stylesheet" href="/static/palette.css" />
        <link rel="stylesheet" href="/static/base.css" />
        <link rel="stylesheet" href="/static/townForm.css" />
        <link rel="stylesheet" href="/static/${kind}.css" />
        ${head}
      </head>
      <body>
        <main>${body}</main>
        ${renderFooter(context, link)}
      </body>
    </html>`.source;
}
