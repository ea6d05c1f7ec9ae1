export interface Point {
  x: number;
  y: number;
}

export interface Dot extends Point {
  radius: number;
}

const formatPoint = ({ x, y }: Point) => `${x.toFixed(2)} ${y.toFixed(2)}`;

export function createSegmentPath(start: Point, end: Point): string {
  return `M${formatPoint(start)}L${formatPoint(end)}`;
}

/** Many discs as one path, which costs far less than one element each. */
export function createDotsPath(dots: readonly Dot[]): string {
  return dots
    .map(({ x, y, radius }) => {
      const arc = `a${formatPoint({ x: radius, y: radius })} 0 1 0 `;
      const diameter = (2 * radius).toFixed(2);
      return `M${formatPoint({ x: x - radius, y })}${arc}${diameter} 0${arc}-${diameter} 0`;
    })
    .join('');
}

export function toCartesian(radius: number, angleRad: number): Point {
  return { x: radius * Math.cos(angleRad), y: radius * Math.sin(angleRad) };
}
