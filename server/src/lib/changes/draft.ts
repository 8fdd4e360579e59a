import type { Badge, Enrollment, Quest } from '@eqt/core/api/quests';
import type { Store } from '@eqt/core/changes/store';
import { withRest } from '../pacing';

export interface Draft {
  /** Reads the stored rows, and keeps what is written to itself. */
  store: Store;
  writeTo(store: Store): Promise<void>;
}

const keepIn =
  <Row extends { id: string }>(kept: Map<string, Row>) =>
  async (rows: Row[]): Promise<void> => {
    for (const row of rows) kept.set(row.id, row);
  };

const refuse = (): never => {
  throw new Error('A draft holds only quests, enrolments and badges');
};

/** For working out a change to quests outside a transaction, while other athletes are served. */
export function draftOver(stored: Store): Draft {
  const quests = new Map<string, Quest>();
  const enrollments = new Map<string, Enrollment>();
  const badges = new Map<string, Badge>();
  return {
    store: {
      ...stored,
      outlines: span => withRest(() => stored.outlines(span)),
      quest: async id => quests.get(id) ?? stored.quest(id),
      enrollments: async which => [
        ...(await stored.enrollments(which)).filter(
          ({ id }) => !enrollments.has(id),
        ),
        ...[...enrollments.values()].filter(
          ({ state }) => which === 'all' || state !== 'completed',
        ),
      ],
      putQuests: keepIn(quests),
      putEnrollments: keepIn(enrollments),
      putBadges: keepIn(badges),
      putActivities: refuse,
      putAttempts: refuse,
    },
    async writeTo(store) {
      await store.putQuests([...quests.values()]);
      await store.putEnrollments([...enrollments.values()]);
      await store.putBadges([...badges.values()]);
    },
  };
}
