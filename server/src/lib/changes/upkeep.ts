import { RULES_VERSION } from '@eqt/core/rulesVersion';
import { toInstant } from '@eqt/core/time';
import { and, eq, lt, sql } from 'drizzle-orm';
import { prepared } from '../db/prepared';
import { athletes } from '../db/schema/athletes';
import { takeTurn } from '../turns';
import type { Services } from '../services';
import { applyInTurn, commitChange } from './apply';

const [id, now] = [sql.placeholder('id'), sql.placeholder('now')];

// A failure that lies ahead came from a clock that has since been put right.
const ownDue = prepared(db =>
  db
    .select({
      rulesVersion: athletes.rulesVersion,
      clockMoved: sql<boolean>`exists(
          select from enrollments where user_id = ${id}
            and (state = 'active' and deadline <= ${now} or state = 'failed' and deadline > ${now}))
        or exists(
          select from attempts where user_id = ${id}
            and (due_at <= ${now} or state = 'failed' and ended_at > ${now}))`,
    })
    .from(athletes)
    .where(eq(athletes.id, id))
    .prepare('due_for_upkeep'),
);

const behindTheRules = lt(athletes.rulesVersion, RULES_VERSION);

const recount = (services: Services, userId: string): Promise<void> =>
  takeTurn(services, userId, async (tx, turn) => {
    const claimed = await tx
      .update(athletes)
      .set({ rulesVersion: RULES_VERSION })
      .where(and(eq(athletes.id, userId), behindTheRules))
      .returning({ id: athletes.id });
    if (claimed.length)
      await applyInTurn(tx, { ...turn, bulk: true }, { type: 'recount' });
  });

/** The check on reading: no reply shows what the clock or newer rules have overtaken. */
export async function bringUpToDate(
  services: Services,
  userId: string,
): Promise<void> {
  const [due] = await ownDue(services.db).execute({
    id: userId,
    now: toInstant(services.clock.now()),
  });
  if (!due) return;
  if (due.rulesVersion < RULES_VERSION) await recount(services, userId);
  if (due.clockMoved)
    await commitChange(services, userId, { type: 'passTime' });
}

/** Deadlines are a column, not timers, so a restart loses none. */
export async function passDeadlines(services: Services): Promise<void> {
  const time = toInstant(services.clock.now());
  const { rows } = await services.db.execute<{ id: string }>(sql`
    select user_id as id from enrollments where state = 'active' and deadline <= ${time}
    union select user_id from attempts where due_at <= ${time}`);
  for (const row of rows) await bringUpToDate(services, row.id);
}

/** Reaches the athletes whose phones don't ask, so that their friends see the same totals. */
export async function recountSome(services: Services): Promise<void> {
  const behind = await services.db
    .select({ id: athletes.id })
    .from(athletes)
    .where(behindTheRules)
    .limit(20);
  for (const row of behind) await recount(services, row.id);
}
