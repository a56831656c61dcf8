export interface Point {
  lat: number;
  lon: number;
}

const EARTH_RADIUS_METRES = 6_371_000;
const RADIANS = Math.PI / 180;

export function metresBetween(a: Point, b: Point): number {
  const chord =
    Math.sin(((b.lat - a.lat) * RADIANS) / 2) ** 2 +
    Math.cos(a.lat * RADIANS) *
      Math.cos(b.lat * RADIANS) *
      Math.sin(((b.lon - a.lon) * RADIANS) / 2) ** 2;
  return 2 * EARTH_RADIUS_METRES * Math.asin(Math.sqrt(chord));
}

const GEO_PLACE = /^geo:(-?\d+(?:\.\d+)?),(-?\d+(?:\.\d+)?)$/;

export const geoPlaceId = ({ lat, lon }: Point): string =>
  `geo:${lat.toFixed(5)},${lon.toFixed(5)}`;

export function parseGeoPlace(placeId: string): Point | undefined {
  const match = GEO_PLACE.exec(placeId);
  if (!match) return undefined;
  const [lat, lon] = [Number(match[1]), Number(match[2])];
  return Math.abs(lat) <= 90 && Math.abs(lon) <= 180 ? { lat, lon } : undefined;
}
