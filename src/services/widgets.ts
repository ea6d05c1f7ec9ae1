import type { WIDGET_PICTURES } from '../../assets/widgets/pictures';

/** The picture `shadow<n>` is the night side of a globe of which `n / PHASE_STEP_COUNT` is lit. */
export const PHASE_STEP_COUNT = 20;

export type WidgetPictureName = keyof typeof WIDGET_PICTURES;

export interface PictureLayer {
  name: WidgetPictureName;
  /** Clockwise, in whole degrees. */
  rotationDeg: number;
}

/** SVG path data around the zenith at (0, 0). */
export interface WidgetChart {
  horizonRadius: number;
  starPath: string;
  linePath: string;
}

/** Already translated and formatted. iOS stores it as a property list: no null and no undefined. */
export interface WidgetContent {
  overline: string;
  /** The overline of the wider widgets, which names the town. */
  wideOverline: string;
  title: string;
  summary: string;
  /** Bottom layer first. */
  picture: PictureLayer[];
  skyState?: string;
  moon?: { picture: PictureLayer[]; name: string; percent: string };
  meteors?: { chance: number; percent: string; text: string };
  /** In a timeline's first entry only. Android shows no other, and iOS cannot draw a path. */
  chart?: WidgetChart;
}

/** Shown from `timeMs` until the next entry. */
export interface WidgetEntry {
  timeMs: number;
  content: WidgetContent;
}

export interface NightWidgetContent {
  title: string;
  caption: string;
  /** Opened by a tap. */
  url: string;
  /** Absent when no night is saved. */
  chart?: WidgetChart;
}

export interface Widgets {
  showTimeline(entries: readonly WidgetEntry[]): Promise<void>;
  /** iOS cannot draw a path, so it calls `loadChartPicture` for the URI of a square picture. */
  showNight(content: NightWidgetContent, loadChartPicture?: () => Promise<string>): Promise<void>;
}
