/** The text of a page's body, without drawings or hidden units, with single spaces between elements. */
export function extractText(pageHtml: string) {
  return pageHtml
    .replace(/<head>[^]*<\/head>|<svg[^]*?<\/svg\s*>|<span[^>]* hidden[^]*?<\/span\s*>/g, '')
    .replace(/<[^>]*>/g, ' ')
    .replace(/\s+/g, ' ')
    .trim();
}
