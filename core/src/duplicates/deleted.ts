import { looksCropped, toCopy, type Copy, type Matchable } from './copy';
import { Evidence } from './evidence';
import { toGround } from './ground';
import type { Routed } from './settle';
import { spansMeet } from './spans';

/** Whether `file` is another copy of an import that the athlete deleted, and holds no more than that did. */
export function isCopyOfDeleted(
  file: Matchable & Routed,
  deleted: (Matchable & Routed)[],
): boolean {
  const own = toCopy(file);
  const others = deleted.map(toCopy).filter(other => spansMeet(own, other));
  const routes = new Map([file, ...deleted].map(row => [row.id, row.polyline]));
  const evidence = new Evidence([own, ...others], ({ activity }: Copy) =>
    toGround(routes.get(activity.id) ?? null, activity.distanceM),
  );
  return others.some(
    other =>
      evidence.link(own, other)?.basis !== 'guess' &&
      (evidence.isCovered(own, [other]) ||
        (looksCropped(own, other) && evidence.isCovered(other, [own]))),
  );
}
