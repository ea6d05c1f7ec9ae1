import type { LocalizedText } from '../../text/language';

/** The attribution of one bundled or relayed data set, image or font. */
export interface Credit {
  kind: 'data' | 'image' | 'font';
  subject: LocalizedText;
  author: string;
  license: string;
  url?: string;
}
