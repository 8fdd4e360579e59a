import equal from 'fast-deep-equal';
import type { Attempt } from '../api/challenges';
import * as rules from '../challenges/attempts';
import { challengeBadge } from '../challenges/judge';
import { applyProof } from '../challenges/proof';
import { toInstant } from '../time';
import type { Change } from './change';
import { found, idTaken, type Context } from './context';

/** Stores the attempt if it has changed, with its badge if it has just finished. */
export async function storeAttempt(
  { store, effects, now }: Context,
  after: Attempt,
  before?: Attempt,
): Promise<Attempt> {
  if (equal(after, before)) return after;
  await store.putAttempts([after]);
  const [had, badge] = [
    before && challengeBadge(before),
    challengeBadge(after),
  ];
  if (badge && !had) {
    await store.putBadges([badge]);
    effects.badges.push(badge);
  }
  // The athlete took back the last window's pass.
  if (had && !badge)
    await store.putBadges([{ ...had, deletedAt: toInstant(now) }]);
  return after;
}

/** All of the athlete's attempts, brought up to the clock. */
export async function judgeAttempts(context: Context): Promise<Attempt[]> {
  const all = await context.store.attempts();
  for (const [index, before] of all.entries()) {
    const after = rules.attemptAsOf(before, all, context.now);
    all[index] = await storeAttempt(context, after, before);
  }
  return all;
}

async function revise(
  context: Context,
  id: string,
  rule: (attempt: Attempt, all: Attempt[]) => Attempt,
): Promise<Attempt> {
  const all = await judgeAttempts(context);
  const before = found(
    all.find(attempt => attempt.id === id),
    'attempt',
  );
  return storeAttempt(context, rule(before, all), before);
}

/** A repeat gives back the attempt as it now stands. */
export async function startAttempt(
  context: Context,
  { id, templateId, startAt }: Change<'startAttempt'>,
): Promise<Attempt> {
  const { userId, now } = context;
  const others = await judgeAttempts(context);
  const known = others.find(attempt => attempt.id === id);
  if (!known) {
    const start = { id, templateId, startAt, userId, now, others };
    return storeAttempt(context, rules.startAttempt(start));
  }
  if (known.templateId !== templateId || known.startAt !== startAt)
    throw idTaken('attempt');
  return known;
}

export const reportWindow = (
  context: Context,
  { type: _type, at: _at, id, ...proof }: Change<'reportWindow'>,
): Promise<Attempt> =>
  revise(context, id, (attempt, all) =>
    applyProof(attempt, proof, all, context.now),
  );

export const cancelAttempt = (
  context: Context,
  { id, endedAt }: Change<'cancelAttempt'>,
): Promise<Attempt> =>
  revise(context, id, attempt =>
    rules.cancelAttempt(
      attempt,
      Math.min(context.now, endedAt ? Date.parse(endedAt) : Infinity),
    ),
  );
