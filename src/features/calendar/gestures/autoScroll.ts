const EDGE_ZONE_HEIGHT = 64;
const MAX_POINTS_PER_MS = 0.8;

/** Returns points per millisecond, negative upward. The speed grows toward the viewport's edge. */
export function getAutoScrollVelocity(pointerY: number, viewportHeight: number): number {
  'worklet';
  const topDepth = Math.max(EDGE_ZONE_HEIGHT - pointerY, 0);
  const bottomDepth = Math.max(pointerY - (viewportHeight - EDGE_ZONE_HEIGHT), 0);
  const ratio = Math.min(Math.max((bottomDepth - topDepth) / EDGE_ZONE_HEIGHT, -1), 1);
  return ratio * Math.abs(ratio) * MAX_POINTS_PER_MS;
}
