import type { LocalizedText } from '../../text/language';
import type { Source } from '../figure';

/** One true sentence about an object, short enough for a poster. */
export interface Fact {
  /** `<object id>.<topic>`. Posters store it, so a topic is never renamed. */
  id: string;
  text: LocalizedText;
  source: Source;
}

/** Written facts by object id, then by topic. */
export type FactTable = Record<string, Record<string, readonly [english: string, turkish: string]>>;
