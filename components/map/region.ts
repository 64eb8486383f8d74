import type { Position } from '@/domain/planning/travel';

/** About 900 m, so that a single position shows its neighbourhood. */
const MIN_SPAN_DEGREES = 0.008;

interface MapRegion {
  center: Position;
  latSpan: number;
  lngSpan: number;
}

function getRange(values: readonly number[]): { middle: number; span: number } {
  const [min, max] = [Math.min(...values), Math.max(...values)];
  return { middle: (min + max) / 2, span: Math.max(max - min, MIN_SPAN_DEGREES) };
}

export function getMapRegion(positions: readonly Position[]): MapRegion {
  if (positions.length === 0) return { center: { lat: 0, lng: 0 }, latSpan: 100, lngSpan: 200 };
  const latRange = getRange(positions.map((position) => position.lat));
  const lngRange = getRange(positions.map((position) => position.lng));
  return {
    center: { lat: latRange.middle, lng: lngRange.middle },
    latSpan: latRange.span,
    lngSpan: lngRange.span,
  };
}
