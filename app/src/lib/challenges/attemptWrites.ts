import type {
  Attempt,
  AttemptInput,
  WindowProof,
} from '@eqt/core/api/challenges';
import { templateOf } from '@eqt/core/catalogue/challenges';
import { cancelAttempt, startAttempt } from '@eqt/core/challenges/attempts';
import { challengeBadge } from '@eqt/core/challenges/judge';
import { applyProof } from '@eqt/core/challenges/proof';
import { hasPassed, windowAt } from '@eqt/core/challenges/windows';
import { toInstant } from '@eqt/core/time';
import { t } from 'i18next';
import { serverNow } from '../clock';
import { writeQueued } from '../data/events';
import { listRecords } from '../data/records';
import { applyWrite, type Write } from '../data/writes';
import { markChanged } from '../db/changes';
import type { Sql } from '../db/database';
import { listStandings } from './attempts';

const writeAbout = (
  attempt: Attempt,
  method: Write['method'],
  tail: string,
  body: unknown,
): Write => ({
  subject: attempt.id,
  label: templateOf(attempt).title,
  method,
  path: `/attempts/${attempt.id}${tail}`,
  body,
});

const startOf = (attempt: Attempt): Write =>
  writeAbout(attempt, 'PUT', '', {
    templateId: attempt.templateId,
    startAt: attempt.startAt,
  });
const resultOf = (attempt: Attempt, proof: WindowProof): Write =>
  writeAbout(attempt, 'POST', '/results', proof);
const cancellationOf = (attempt: Attempt): Write =>
  writeAbout(attempt, 'POST', '/cancel', { endedAt: attempt.endedAt });

const store = (sql: Sql, attempt: Attempt, write: Write): Promise<void> =>
  applyWrite(sql, attempt.userId, write, async editor => {
    await editor.put('attempt', attempt);
    const badge = challengeBadge(attempt);
    if (badge) await editor.put('badge', badge);
  });

/** Queues what the recordings prove. Every other write does this first, so the server hears things in order. */
export async function reportRecorded(
  sql: Sql,
  accountId: string,
  now = serverNow(),
): Promise<{ attempts: Attempt[]; queued: boolean }> {
  const standings = await listStandings(sql, accountId, now);
  for (const { attempt, unreported } of standings) {
    for (const proof of unreported)
      await store(sql, attempt, resultOf(attempt, proof));
  }
  return {
    attempts: standings.map(({ attempt }) => attempt),
    queued: standings.some(({ unreported }) => unreported.length > 0),
  };
}

/**
 * If the phone's clock was put forward, a distance is refused as dated in the future. Once the offset is
 * known again it is withdrawn, and after the next pull it is measured afresh from the recordings.
 */
export async function withdrawMisdated(
  sql: Sql,
  accountId: string,
): Promise<void> {
  const withdrawn = await sql.getAllAsync(
    `DELETE FROM writes
     WHERE account_id = ? AND refusal IS NOT NULL AND call ->> '$.body.measuredAt' > ? RETURNING seq`,
    accountId,
    toInstant(serverNow()),
  );
  if (!withdrawn.length) return;
  markChanged(sql, 'write');
  writeQueued.emit();
}

export async function beginAttempt(
  sql: Sql,
  accountId: string,
  id: string,
  input: AttemptInput,
): Promise<void> {
  const now = serverNow();
  const { attempts: others } = await reportRecorded(sql, accountId, now);
  const attempt = startAttempt({
    ...input,
    id,
    userId: accountId,
    others,
    now,
  });
  await store(sql, attempt, startOf(attempt));
}

export async function markLoop(
  sql: Sql,
  accountId: string,
  id: string,
): Promise<void> {
  const now = serverNow();
  const { attempts } = await reportRecorded(sql, accountId, now);
  const attempt = attempts.find(other => other.id === id);
  if (attempt?.state !== 'live') throw new Error(t('No window is open.'));
  const { index } = windowAt(attempt, now);
  if (hasPassed(attempt, index)) return;
  const proof = {
    index,
    doneM: 0,
    measuredAt: null,
    loopMarkedAt: toInstant(now),
  };
  await store(
    sql,
    applyProof(attempt, proof, attempts, now),
    resultOf(attempt, proof),
  );
}

export async function stopAttempt(
  sql: Sql,
  accountId: string,
  id: string,
): Promise<void> {
  const now = serverNow();
  const { attempts } = await reportRecorded(sql, accountId, now);
  const attempt = attempts.find(other => other.id === id);
  const stopped = attempt && cancelAttempt(attempt, now);
  if (stopped?.state === 'cancelled')
    await store(sql, stopped, cancellationOf(stopped));
}

/** The calls that make every attempt again, oldest first, on a server that has lost them. */
export async function attemptResends(
  sql: Sql,
  accountId: string,
): Promise<Write[]> {
  return (await listRecords(sql, accountId, 'attempt'))
    .sort((a, b) => a.startAt.localeCompare(b.startAt))
    .flatMap(attempt => [
      startOf(attempt),
      ...attempt.results.map(result => resultOf(attempt, result)),
      ...(attempt.state === 'cancelled' ? [cancellationOf(attempt)] : []),
    ]);
}
