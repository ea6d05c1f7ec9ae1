import type { MoonPhaseName } from '../astronomy/moonPhase';

/** Already translated and formatted. iOS stores it as a property list, which has no null. */
export interface WidgetContent {
  overline: string;
  title: string;
  summary: string;
  skyState?: string;
  moon?: {
    phase: MoonPhaseName;
    illuminatedFraction: number;
    /** From the southern hemisphere, the waxing Moon is lit on the left. */
    isSouthernView: boolean;
    name: string;
    percent: string;
  };
  meteors?: { chance: number; percent: string; text: string };
}

/** Shown from `timeMs` until the next entry. */
export interface WidgetEntry {
  timeMs: number;
  content: WidgetContent;
}

export interface Widgets {
  showTimeline(entries: readonly WidgetEntry[]): Promise<void>;
}
