import type { SkyTarget } from '../objectPosition';

/** The English name with the article that it needs inside a sentence: "the Moon", "Jupiter". */
export function nameInSentence(target: SkyTarget): string {
  const takesArticle =
    ['sun', 'moon', 'shower'].includes(target.kind) || (target.kind === 'deepSky' && target.hasProperName && !/’s|Centauri|Tucanae|Centaurus/.test(target.name.en));
  return takesArticle ? `the ${target.name.en}` : target.name.en;
}
