import type { NightWidgetContent, WidgetContent } from '../src/services/widgets';

export const WIDGET_CONTENT: WidgetContent = {
  overline: 'TONIGHT',
  wideOverline: 'TONIGHT · İSTANBUL',
  title: 'Jupiter',
  summary: 'East now',
  picture: [{ name: 'jupiter', rotationDeg: -40 }],
  skyState: 'Clear',
  moon: {
    picture: [
      { name: 'moon', rotationDeg: 30 },
      { name: 'shadow10', rotationDeg: 120 },
    ],
    name: 'First quarter',
    percent: '48%',
  },
  meteors: { chance: 0.15, percent: '~15%', text: '~15% for a meteor' },
  chart: { horizonRadius: 60, starPath: 'M0 0h1v1Z', linePath: 'M0 0L9 9' },
};

export const NIGHT_WIDGET_CONTENT: NightWidgetContent = {
  title: 'Deniz was born',
  caption: '29 Aug 1990',
  url: 'starthread://night/1',
  chart: WIDGET_CONTENT.chart,
};
