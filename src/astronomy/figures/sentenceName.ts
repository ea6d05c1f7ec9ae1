import type { Language } from '../../text/language';
import type { SkyTarget } from '../objectPosition';

/** Possessives and Latin designations, which take no article. */
const BARE_NAME = /’s |Centaur|Tucanae|Sagittarius A/;

/** The English name with the article that it needs inside a sentence: "the Moon", "Jupiter". */
export function getSentenceName(target: SkyTarget): string {
  const name = target.name.en;
  const takesArticle =
    target.kind === 'deepSky'
      ? target.hasProperName
      : ['sun', 'moon', 'shower', 'asterism', 'invisible'].includes(target.kind);
  return takesArticle && !BARE_NAME.test(name) ? `the ${name}` : name;
}

/** The name inside a sentence. Turkish has no article. */
export function getNameInSentence(target: SkyTarget, language: Language): string {
  return language === 'en' ? getSentenceName(target) : target.name[language];
}
