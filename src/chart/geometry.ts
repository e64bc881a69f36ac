export type ChartSize = { width: number; height: number; fontSize: number };

export type Point = { x: number; y: number };

export type Rect = { left: number; right: number; top: number; bottom: number };

export const createRect = ({ x, y }: Point, width: number, height: number): Rect => ({
  left: x - width / 2,
  right: x + width / 2,
  top: y - height / 2,
  bottom: y + height / 2,
});

export const hasIntersection = (a: Rect, b: Rect): boolean =>
  a.left < b.right && b.left < a.right && a.top < b.bottom && b.top < a.bottom;

export const containsRect = (outer: Rect, inner: Rect): boolean =>
  outer.left <= inner.left &&
  inner.right <= outer.right &&
  outer.top <= inner.top &&
  inner.bottom <= outer.bottom;

/** `start.x` must be less than `end.x`. */
export function crossesRect(start: Point, end: Point, rect: Rect): boolean {
  const [left, right] = [Math.max(start.x, rect.left), Math.min(end.x, rect.right)];
  if (left > right) return false;
  const ys = [left, right].map(
    (x) => start.y + ((end.y - start.y) * (x - start.x)) / (end.x - start.x),
  );
  return Math.min(...ys) < rect.bottom && Math.max(...ys) > rect.top;
}
