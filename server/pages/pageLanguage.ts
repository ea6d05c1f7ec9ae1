import { negotiate } from '@fastify/accept-negotiator';

import { type Language, LANGUAGES } from '../../src/text/language';

/**
 * The browser's preferred language, or English if it accepts neither. Link preview crawlers state
 * no preference and get `senderLanguage`.
 */
export function selectPageLanguage(
  acceptLanguage: string | undefined,
  senderLanguage: Language = 'en',
): Language {
  if (!acceptLanguage || acceptLanguage === '*') return senderLanguage;
  const withoutRegions = acceptLanguage.toLowerCase().replace(/-[a-z0-9-]+/g, '');
  return negotiate(withoutRegions, [...LANGUAGES]) ?? 'en';
}
