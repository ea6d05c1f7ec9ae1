import type { z } from 'zod';

import { i18n } from '../../i18n';
import { countCharacters } from '../../text/graphemes';

/** Returns the localized reason why the server's `schema`, which allows `limit` characters, would refuse `text`. */
export function describeTextProblem(
  schema: z.ZodString,
  text: string,
  limit: number,
): string | undefined {
  if (schema.safeParse(text).success) return undefined;
  const characterCount = countCharacters(text);
  if (characterCount === 0) return i18n.t('sending.problems.missing');
  return characterCount > limit
    ? i18n.t('sending.problems.tooLong', { limit })
    : i18n.t('sending.problems.invalid');
}
