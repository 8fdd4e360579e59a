import type { Fix } from '@eqt/core/track/fix';
import {
  FitBaseType,
  FitEncoder,
  type FitEncoderField,
  getFitSportId,
  getFitSubSportId,
} from 'fit-file-parser';
import { type Session, spanOf } from './course';

const MESSAGE = { fileId: 0, session: 18, record: 20, event: 21 };
const FILE_TYPE = { activity: 4, course: 6 };
const TIMESTAMP = 253;
const SEMICIRCLES_PER_DEGREE = 2 ** 31 / 180;

const field =
  (baseType: FitBaseType, size: number) =>
  (
    number: number,
    value: number | null | undefined,
    scale = 1,
  ): FitEncoderField[] =>
    value == null
      ? []
      : [{ number, size, baseType, value: Math.round(value * scale) }];

const choice = field(FitBaseType.Enum, 1);
const uint16 = field(FitBaseType.Uint16, 2);
const uint32 = field(FitBaseType.Uint32, 4);
const sint32 = field(FitBaseType.Sint32, 4);
const time = (number: number, ms: number): FitEncoderField[] =>
  uint32(number, FitEncoder.toFitTimestamp(new Date(ms)));

function writeSegment(file: FitEncoder, fixes: Fix[]): void {
  const timerStart = [...choice(0, 0), ...choice(1, 0)];
  file.writeMessage(MESSAGE.event, [
    ...time(TIMESTAMP, fixes[0]?.t ?? 0),
    ...timerStart,
  ]);
  for (const { t, lat, lon, altM } of fixes)
    file.writeMessage(MESSAGE.record, [
      ...time(TIMESTAMP, t),
      ...sint32(0, lat, SEMICIRCLES_PER_DEGREE),
      ...sint32(1, lon, SEMICIRCLES_PER_DEGREE),
      ...uint32(78, altM === null ? null : altM + 500, 5),
    ]);
}

function writeSession(file: FitEncoder, session: Session): void {
  const { from, to } = spanOf(session);
  const [sport, subSport] = session.sport?.split('/') ?? [];
  file.writeMessage(MESSAGE.session, [
    ...time(TIMESTAMP, to),
    ...time(2, from),
    ...choice(5, getFitSportId(sport)),
    ...choice(6, getFitSubSportId(subSport)),
    ...uint32(7, session.elapsedSec ?? (to - from) / 1000, 1000),
    ...uint32(8, session.timerSec, 1000),
    ...uint32(9, session.distanceM, 100),
    ...uint16(22, session.ascentM),
  ]);
}

/** Sports are FIT's own names, as "cycling" or "cycling/e_bike_fitness". An unsaved file has no session messages. */
export function fitFile(
  sessions: Session[],
  {
    type = 'activity',
    saved = true,
  }: { type?: keyof typeof FILE_TYPE; saved?: boolean } = {},
): Uint8Array {
  const file = new FitEncoder();
  file.writeMessage(MESSAGE.fileId, choice(0, FILE_TYPE[type]));
  for (const session of sessions) {
    for (const fixes of session.segments) writeSegment(file, fixes);
    if (saved) writeSession(file, session);
  }
  return file.close();
}
