const STAR_COLORS = [
  { colorIndex: -0.3, color: '#9DBAFF' },
  { colorIndex: 0, color: '#C2D5FF' },
  { colorIndex: 0.3, color: '#EAF0FF' },
  { colorIndex: 0.6, color: '#FFF6E4' },
  { colorIndex: 1, color: '#FFDFAE' },
  { colorIndex: 1.5, color: '#FFBE82' },
  { colorIndex: 2, color: '#FFA468' },
];

/** The `#RRGGBB` colour of a star with this B-V. */
export function getStarColor(colorIndex: number): string {
  return STAR_COLORS.reduce((nearest, stop) =>
    Math.abs(stop.colorIndex - colorIndex) < Math.abs(nearest.colorIndex - colorIndex)
      ? stop
      : nearest,
  ).color;
}
