import { SECOND_MS, toInstant } from '@eqt/core/time';
import { MAX_SPEED } from '@eqt/core/track/fix';
import { readActivityFile } from './activityFile';
import { entryFor, kindOf, TOO_BIG_TO_READ, unreadable } from './entries';
import type { Outing } from './outing';
import { Unreadable } from './problems';
import type { Part, Reading, Step } from './upload';
import type { NamedFile } from './zip';

/** FIT reserves earlier times for a device that counts from when it was switched on. */
const FIRST_REAL_TIME = Date.UTC(1998, 6, 4);

/** A device that measured nothing writes 0 or a vast number, though its track may tell the truth. */
function believable(outing: Outing): Outing {
  const { startMs, endMs, distanceM, movingSec } = outing;
  if (startMs !== null && startMs < FIRST_REAL_TIME)
    throw new Unreadable(
      `It is dated ${toInstant(startMs).slice(0, 4)}, so the device's clock was not set. Add the activity by hand.`,
    );
  const seconds = ((endMs ?? Infinity) - (startMs ?? 0)) / SECOND_MS;
  const isTooFar = seconds > 0 && (distanceM ?? 0) > seconds * MAX_SPEED.ride;
  return {
    ...outing,
    distanceM: isTooFar ? null : distanceM || null,
    movingSec: movingSec || null,
  };
}

async function readFile(
  { name, open }: NamedFile,
  { allowance }: Reading,
  oversized: boolean,
): Promise<Step> {
  if (oversized) throw new Unreadable(TOO_BIG_TO_READ);
  const { outings, hasRoute, sha256, note } = await readActivityFile(
    open(),
    allowance,
  );
  if (outings.length === 0) {
    const reason = hasRoute
      ? 'This is a route, not an activity.'
      : 'This file holds no activity.';
    return [{ key: 'file', outcome: 'unsupported', title: name, reason }];
  }
  return outings.map((outing, index) => {
    const key = String(index);
    try {
      return entryFor(believable(outing), kindOf(outing), {
        key,
        label: name,
        origin: 'file',
        externalId: `sha256:${sha256}:${index}`,
        note,
      });
    } catch (error) {
      return { key, ...unreadable(name, error) };
    }
  });
}

export const singleFilePart =
  (file: NamedFile, reading: Reading): Part =>
  async oversized => {
    const step = await readFile(file, reading, oversized).catch(error => [
      { key: 'file', ...unreadable(file.name, error) },
    ]);
    return step.map(entry => ({ ...entry, file: file.name }));
  };
