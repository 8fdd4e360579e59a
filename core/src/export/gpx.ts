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

export interface GpxWriter {
  /** Some points, which go on from the last ones unless they begin a stretch. */
  add(points: GpxPoint[], beginsSegment: boolean): void;
  end(): void;
}

/** Writes a track piece by piece, so that a long one need not be held whole. */
export function writeGpx(
  { title, sport }: Omit<GpxTrack, 'segments'>,
  write: (text: string) => void,
): GpxWriter {
  let closing = '';
  write(
    [
      '<?xml version="1.0" encoding="UTF-8"?>',
      '<gpx version="1.1" creator="Endurance Quest Tracker" xmlns="http://www.topografix.com/GPX/1/1" xmlns:eqt="urn:endurance-quest-tracker:gpx:1">',
      `<trk><name>${escapeText(title)}</name><type>${TRACK_TYPES[sport]}</type>\n`,
    ].join('\n'),
  );
  return {
    add(points, beginsSegment) {
      if (!points.length) return;
      const opening = beginsSegment ? `${closing}<trkseg>\n` : '';
      write(`${opening}${points.map(trackPoint).join('\n')}\n`);
      closing = '</trkseg>\n';
    },
    end: () => write(`${closing}</trk>\n</gpx>\n`),
  };
}

export function toGpx(track: GpxTrack): string {
  const pieces: string[] = [];
  const gpx = writeGpx(track, text => pieces.push(text));
  for (const points of track.segments) gpx.add(points, true);
  gpx.end();
  return pieces.join('');
}
