import { activitySchema } from '@eqt/core/api/activities';
import { JSONParser } from '@streamparser/json';
import type { UploadEntry } from '../report/entry';
import { atMost, watched } from './bytes';
import { FILE_LIMITS } from './limits';
import { asProblem, Unreadable } from './problems';
import type { Parts, Reading } from './upload';
import type { NamedFile } from './zip';

const NEWEST_FORMAT = 1;

const NOT_OURS =
  'It is not an export from this app. From a watch or another service, import FIT, GPX or TCX files.';

function checkFormat(version: unknown): void {
  if (typeof version !== 'number') throw new Unreadable(NOT_OURS);
  if (version > NEWEST_FORMAT)
    throw new Unreadable(
      'A newer version of the app made it. This server must be updated to read it.',
    );
}

function entryOf(row: unknown, index: number, file: string): UploadEntry {
  const key = String(index);
  // Which copy of an outing counts is worked out afresh.
  const fields = { ...(row as object), duplicateOf: null, twins: null };
  const { data: copy, error } = activitySchema.safeParse(fields);
  if (copy) return { key, copy };
  const { path, message } = error.issues[0]!;
  return {
    key,
    outcome: 'unreadable',
    title:
      'title' in fields && typeof fields.title === 'string'
        ? fields.title
        : file,
    reason: `Activity ${index + 1} has a bad ${path.join('.')}: ${message}.`,
  };
}

/** The activities of `endurance-quest.json`, one at a time. Its rows hold routes and splits, so the GPX files beside it add nothing. */
export async function* exportParts(
  { name, open }: NamedFile,
  { allowance }: Reading,
): Parts {
  const parser = new JSONParser({
    paths: ['$.formatVersion', '$.activities.*'],
    keepStack: false,
  });
  const rows: unknown[] = [];
  let version: unknown;
  let count = 0;
  parser.onValue = ({ key, value, stack }) => {
    if (stack.length === 1 && key === 'formatVersion') version = value;
    else rows.push(value);
  };

  try {
    const chunks = atMost(open(), FILE_LIMITS.exportBytes);
    for await (const chunk of watched(chunks, ({ length }) =>
      allowance(length),
    )) {
      parser.write(chunk);
      if (version === undefined) continue;
      checkFormat(version);
      for (const row of rows.splice(0)) {
        const index = count++;
        if (count > FILE_LIMITS.exportedActivities)
          throw new Unreadable(
            `It has more than ${FILE_LIMITS.exportedActivities.toLocaleString('en')} activities.`,
          );
        yield async () => [entryOf(row, index, name)];
      }
    }
    if (!parser.isEnded) parser.end();
    checkFormat(version);
  } catch (error) {
    const problem = asProblem(error, 'It is damaged or cut short');
    if (!(problem instanceof Unreadable)) throw problem;
    throw new Unreadable(`${name} can't be read. ${problem.message}`);
  }
}
