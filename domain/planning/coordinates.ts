import { positionSchema } from './requests';
import type { Position } from './travel';

const COORDINATES_PATTERN = /^\(?\s*(-?\d+\.\d+)[\s,;]+(-?\d+\.\d+)\s*\)?$/;

/** Parses decimal degrees, latitude first. Both need a decimal point, so that `51,45` is not read as a pair. */
export function parseCoordinates(text: string): Position | null {
  const [, lat, lng] = COORDINATES_PATTERN.exec(text.trim()) ?? [];
  return positionSchema.safeParse({ lat: Number(lat), lng: Number(lng) }).data ?? null;
}

export function formatCoordinates({ lat, lng }: Position): string {
  return `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
}
