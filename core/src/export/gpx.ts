import type { DistanceSport, Point } from '../api/common';
import { toInstant } from '../time';
import type { Fix } from '../track/fix';

/** A point of a stored route has only its place. */
type GpxPoint = Point & Partial<Fix>;

export interface GpxTrack {
  title: string;
  sport: DistanceSport;
  /** One list of fixes for each stretch between pauses. */
  segments: GpxPoint[][];
}

const TRACK_TYPES: Record<DistanceSport, string> = {
  run: 'running',
  ride: 'cycling',
};

const NOT_ALLOWED_IN_XML =
  /[^\t\n\r\u0020-\uD7FF\uE000-\uFFFD\u{10000}-\u{10FFFF}]/gu;

const escapeText = (text: string): string =>
  text
    .replace(NOT_ALLOWED_IN_XML, '')
    .replace(/&/g, '&amp;')
    .replace(/</g, '&lt;')
    .replace(/>/g, '&gt;');

/** Every digit, but never an exponent, which GPX's decimals don't allow. */
const decimal = (value: number): string =>
  value !== 0 && Math.abs(value) < 1e-6 ? value.toFixed(15) : String(value);

function trackPoint({
  t,
  lat,
  lon,
  altM = null,
  accuracyM = null,
}: GpxPoint): string {
  const time = t === undefined ? '' : `<time>${toInstant(t)}</time>`;
  const height = altM === null ? '' : `<ele>${decimal(altM)}</ele>`;
  // The filter weighs fixes by accuracy, so the same distance needs it back.
  const accuracy =
    accuracyM === null
      ? ''
      : `<extensions><eqt:accuracyM>${decimal(accuracyM)}</eqt:accuracyM></extensions>`;
  return `<trkpt lat="${decimal(lat)}" lon="${decimal(lon)}">${height}${time}${accuracy}</trkpt>`;
}

export function toGpx({ title, sport, segments }: GpxTrack): string {
  return [
    '<?xml version="1.0" encoding="UTF-8"?>',
    '<gpx version="1.1" creator="Endurance Quest Tracker" xmlns="http://www.topografix.com/GPX/1/1" xmlns:eqt="urn:endurance-quest-tracker:gpx:1">',
    `<trk><name>${escapeText(title)}</name><type>${TRACK_TYPES[sport]}</type>`,
    ...segments
      .filter(fixes => fixes.length > 0)
      .map(fixes => `<trkseg>\n${fixes.map(trackPoint).join('\n')}\n</trkseg>`),
    '</trk>',
    '</gpx>',
    '',
  ].join('\n');
}
