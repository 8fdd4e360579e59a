import type { Attempt, AttemptInput } from '@eqt/core/api/challenges';
import { templateOf } from '@eqt/core/catalogue/challenges';
import { hasPassed, isOpen, windowAt } from '@eqt/core/challenges/windows';
import { toInstant } from '@eqt/core/time';
import { t } from 'i18next';
import { serverNow } from '../clock';
import { perform, reapplyQueue } from '../data/perform';
import type { Queued } from '../data/queued';
import { dropMisdated } from '../data/writes';
import type { Sql } from '../db/database';
import { listStandings, NOTHING } from './attempts';
import { addNotes } from '../data/attemptNotes';

const change = (sql: Sql, attempt: Attempt, made: Queued): Promise<void> =>
  perform(sql, attempt.userId, made, templateOf(attempt).title);

/** Queues what the recordings prove. Every other write does this first, so the server hears things in order. */
export async function reportRecorded(
  sql: Sql,
  accountId: string,
  now = serverNow(),
): Promise<{ attempts: Attempt[]; queued: boolean }> {
  const standings = await listStandings(sql, accountId, now);
  for (const { attempt, unreported } of standings) {
    const { id } = attempt;
    for (const proof of unreported) {
      await change(sql, attempt, { type: 'reportWindow', id, ...proof });
      if (hasPassed(attempt, proof.index))
        await addNotes(sql, accountId, { proved: { id, index: proof.index } });
    }
  }
  return {
    attempts: standings.map(({ attempt }) => attempt),
    queued: standings.some(({ unreported }) => unreported.length > 0),
  };
}

/**
 * If the phone's clock was put forward, a distance is refused as dated in the future. Once the offset is
 * known again it is withdrawn, and is measured afresh from the recordings.
 */
export async function withdrawMisdated(
  sql: Sql,
  accountId: string,
): Promise<void> {
  if (await dropMisdated(sql, accountId, toInstant(serverNow())))
    await reapplyQueue(sql, accountId);
}

export async function beginAttempt(
  sql: Sql,
  accountId: string,
  id: string,
  input: AttemptInput,
): Promise<void> {
  await reportRecorded(sql, accountId);
  const start = { type: 'startAttempt', id, ...input } as const;
  await perform(sql, accountId, start, templateOf(input).title);
}

/** Marks the open window's loop, or takes the mark back. */
const settingLoop =
  (passed: boolean) =>
  async (sql: Sql, accountId: string, id: string): Promise<void> => {
    const now = serverNow();
    const { attempts } = await reportRecorded(sql, accountId, now);
    const attempt = attempts.find(other => other.id === id);
    if (attempt?.state !== 'live') throw new Error(t('No window is open.'));
    const { index } = windowAt(attempt, now);
    if (hasPassed(attempt, index) === passed) return;
    const at = toInstant(now);
    await change(sql, attempt, {
      ...{ type: 'reportWindow', id, index, ...NOTHING },
      ...(passed ? { loopMarkedAt: at } : { withdrawnAt: at }),
    } as Queued);
  };

export const markLoop = settingLoop(true);
export const undoLoop = settingLoop(false);

export async function stopAttempt(
  sql: Sql,
  accountId: string,
  id: string,
): Promise<void> {
  const now = serverNow();
  const { attempts } = await reportRecorded(sql, accountId, now);
  const attempt = attempts.find(other => other.id === id);
  if (!attempt || !isOpen(attempt)) return;
  const endedAt = toInstant(now);
  await change(sql, attempt, { type: 'cancelAttempt', id, endedAt });
}
