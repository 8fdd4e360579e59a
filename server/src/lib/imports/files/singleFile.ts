import { createReadStream } from 'node:fs';
import { readActivityFile } from './activityFile';
import type { Allowance } from './bytes';
import { entryFor, kindOf, TOO_BIG_TO_READ, unreadable } from './entries';
import { Unreadable } from './problems';
import type { Step, Upload } from './upload';

export async function readSingleFile(
  { path, name, includeWalks }: Upload,
  allowance: Allowance,
  oversized: boolean,
): Promise<Step> {
  try {
    if (oversized) throw new Unreadable(TOO_BIG_TO_READ);
    const { outings, hasRoute, sha256 } = await readActivityFile(
      createReadStream(path),
      allowance,
    );
    if (outings.length === 0) {
      const reason = hasRoute
        ? 'This is a route, not an activity.'
        : 'This file holds no activity.';
      return [{ key: 'file', outcome: 'unsupported', title: name, reason }];
    }
    return outings.map((outing, index) =>
      entryFor(
        // A device that measured nothing writes 0, though its track may show more.
        {
          ...outing,
          distanceM: outing.distanceM || null,
          movingSec: outing.movingSec || null,
        },
        kindOf(outing),
        {
          key: String(index),
          label: name,
          origin: 'file',
          externalId: `sha256:${sha256}:${index}`,
          includeWalks,
        },
      ),
    );
  } catch (error) {
    return [{ key: 'file', ...unreadable(name, error) }];
  }
}
