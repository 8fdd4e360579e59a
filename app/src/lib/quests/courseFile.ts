import { coursesIn, type FoundCourse } from '@eqt/core/goals/course';
import { badCourse, GPX_LIMITS } from '@eqt/core/goals/gpx';
import { strFromU8 } from 'fflate';
import { pickFile } from '../upload/pick';
import { readPicked } from '../upload/read';
import { releaseFile } from '../upload/copies';

const DECLARES_LATIN = /^[^>]*encoding=["'](iso-8859-1|windows-1252)/i;

/** The courses in a GPX file that the athlete picks, read on the phone. Undefined if they pick none. */
export async function pickCourses(): Promise<FoundCourse[] | undefined> {
  const asset = await pickFile();
  if (!asset) return undefined;
  try {
    if ((asset.size ?? 0) > GPX_LIMITS.megabytes * 1e6)
      throw badCourse(
        `A course's file can have at most ${GPX_LIMITS.megabytes} MB.`,
      );
    const bytes = await readPicked(asset);
    const head = strFromU8(bytes.subarray(0, 100), true);
    const fileName = asset.name.replace(/\.gpx$/i, '').replace(/[_-]+/g, ' ');
    return coursesIn(strFromU8(bytes, DECLARES_LATIN.test(head)), fileName);
  } finally {
    releaseFile(asset);
  }
}
