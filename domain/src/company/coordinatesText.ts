import { type Coordinates, coordinatesSchema } from './center';

const DEGREES = String.raw`([-+]?\d{1,3}(?:[.,]\d+)?)°?\s*`;
const COORDINATES_PATTERN = new RegExp(
  String.raw`^\(?\s*${DEGREES}([NS])?(?:\s*[,;]\s*|\s+)${DEGREES}([EWO])?\s*\)?$`,
);

/** "O" is west in Spanish. */
const NEGATIVE_HEMISPHERES = ['S', 'W', 'O'];

function parseDegrees(digits = '', hemisphere = ''): number {
  const degrees = Number(digits.replace(',', '.'));
  return NEGATIVE_HEMISPHERES.includes(hemisphere) ? -Math.abs(degrees) : degrees;
}

/** Reads decimal degrees as map apps copy them: "39.44, -0.32" or "39,44° N, 0,32° O". */
export function parseCoordinates(text: string): Coordinates | null {
  const normalizedText = text.trim().toUpperCase().replaceAll('−', '-');
  // With no space or decimal point, "39,44" is more likely one number than two.
  if (!/[\s.;]/.test(normalizedText)) return null;
  const match = COORDINATES_PATTERN.exec(normalizedText);
  if (!match) return null;
  const [, lat, latHemisphere, lng, lngHemisphere] = match;
  const coordinates = {
    lat: parseDegrees(lat, latHemisphere),
    lng: parseDegrees(lng, lngHemisphere),
  };
  return coordinatesSchema.safeParse(coordinates).data ?? null;
}

/** Six decimals resolve about 0.1 m. */
export function formatLatLng({ lat, lng }: Coordinates): string {
  return [lat, lng].map((degrees) => Number(degrees.toFixed(6))).join(', ');
}
