import type { Point } from '../api/common';
import { Refusal } from '../refusal';
import { xmlParser } from '../xml/parser';

export const GPX_LIMITS = { megabytes: 30, depth: 32, waypoints: 500 };

export interface GpxPoint extends Point {
  heightM: number | null;
}

export interface GpxWaypoint extends Point {
  name: string;
  /** Its type and symbol, such as "Left" or "Water". */
  tags: string[];
  about: string;
}

export interface GpxLine {
  name: string;
  points: GpxPoint[];
}

export interface Gpx {
  name: string;
  /** The tracks or, where there are none, the routes. */
  lines: GpxLine[];
  waypoints: GpxWaypoint[];
}

export const badCourse = (message: string): Refusal =>
  new Refusal(400, 'invalid_course', message);

const NOT_GPX =
  "This is not a GPX file. Save the course as GPX, and unzip it if it's zipped.";

/** A few bad points are left out. More than this share, and the line can't be trusted. */
const BAD_POINTS = 0.1;

/** Some apps write the decimal mark of their language. */
const numberIn = (text = ''): number =>
  text.trim() ? Number(text.replace(',', '.')) : NaN;

const isOnEarth = ({ lat, lon }: Point): boolean =>
  Math.abs(lat) <= 90 && Math.abs(lon) <= 180 && (lat !== 0 || lon !== 0);

function checked({ name, points }: GpxLine): GpxLine {
  const good = points.filter(isOnEarth);
  if (points.length - good.length > Math.max(1, points.length * BAD_POINTS))
    throw badCourse(
      `${points.length - good.length} of its ${points.length} points have no readable latitude and longitude.`,
    );
  return { name, points: good };
}

/** The lines and waypoints of a GPX file. Times play no part. */
export function readGpx(text: string): Gpx {
  const lines = { trk: [] as GpxLine[], rte: [] as GpxLine[] };
  const waypoints: GpxWaypoint[] = [];
  let isGpx = false;
  let fileName = '';
  let line: GpxLine = { name: '', points: [] };

  const parser = xmlParser({
    open(name, parent, { lat, lon }) {
      isGpx ||= name === 'gpx' && !parent;
      if (!isGpx) throw badCourse(NOT_GPX);
      if (parser.depth() >= GPX_LIMITS.depth)
        throw badCourse(`Its XML is nested over ${GPX_LIMITS.depth} deep.`);
      if (name === 'trkpt' || name === 'rtept')
        line.points.push({
          lat: numberIn(lat),
          lon: numberIn(lon),
          heightM: null,
        });
      else if (name === 'trk' || name === 'rte')
        lines[name].push((line = { name: '', points: [] }));
      else if (name === 'wpt') {
        const place = { lat: numberIn(lat), lon: numberIn(lon) };
        waypoints.push({ ...place, name: '', tags: [], about: '' });
      }
    },
    close(name, parent, content) {
      if (parent === 'wpt') {
        const waypoint = waypoints.at(-1)!;
        if (name === 'name') waypoint.name = content;
        else if (name === 'desc') waypoint.about = content;
        else if (name === 'type' || name === 'sym') waypoint.tags.push(content);
      } else if (name === 'ele' && (parent === 'trkpt' || parent === 'rtept')) {
        const heightM = numberIn(content);
        if (heightM > -500 && heightM < 9000)
          line.points.at(-1)!.heightM = heightM;
      } else if (name === 'name') {
        if (parent === 'trk' || parent === 'rte') line.name = content;
        else if (parent === 'metadata' || parent === 'gpx') fileName = content;
      }
    },
  });
  try {
    parser.write(text);
    parser.end();
  } catch (error) {
    if (error instanceof Refusal) throw error;
    throw badCourse(
      isGpx
        ? `This GPX file is damaged or cut short (at ${(error as Error).message}) Download it again.`
        : NOT_GPX,
    );
  }

  const [tracks = [], routes = []] = [lines.trk, lines.rte].map(some =>
    some.map(checked).filter(({ points }) => points.length > 1),
  );
  return {
    name: fileName,
    lines: tracks.length ? tracks : routes,
    waypoints: waypoints.filter(isOnEarth),
  };
}
