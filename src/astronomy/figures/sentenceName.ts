import type { Language } from '../../text/language';
import type { SkyTarget } from '../objectPosition';

/** Possessives and Latin designations, which take no article. */
const BARE_DEEP_SKY_NAME = /’s |Centaur|Tucanae/;

/** The English name with the article that it needs inside a sentence: "the Moon", "Jupiter". */
export function getSentenceName(target: SkyTarget): string {
  const name = target.name.en;
  const takesArticle =
    target.kind === 'deepSky'
      ? target.hasProperName && !BARE_DEEP_SKY_NAME.test(name)
      : ['sun', 'moon', 'shower'].includes(target.kind);
  return takesArticle ? `the ${name}` : name;
}

/** The name inside a sentence. Turkish has no article. */
export function getNameInSentence(target: SkyTarget, language: Language): string {
  return language === 'en' ? getSentenceName(target) : target.name[language];
}
