import {
  attemptInputSchema,
  cancellationSchema,
  windowProofSchema,
  type Attempt,
} from '@eqt/core/api/challenges';
import { cancelAttempt, startAttempt } from '@eqt/core/challenges/attempts';
import { challengeBadge, judgeAttempt } from '@eqt/core/challenges/judge';
import { applyProof } from '@eqt/core/challenges/proof';
import { find, type Context, type Handler } from './context';
import { put } from './tables';

export function judgeAttempts({ account, now }: Context): void {
  for (const before of account.attempts) {
    const after = judgeAttempt(before, now);
    if (after.state !== before.state) put(account, 'attempts', after);
  }
}

const storing =
  (rule: (context: Context) => Attempt): Handler =>
  context => {
    judgeAttempts(context);
    const attempt = rule(context);
    const badge = challengeBadge(attempt);
    put(context.account, 'attempts', attempt);
    if (badge) put(context.account, 'badges', badge);
    return attempt;
  };

export const challengeRoutes: Record<string, Handler> = {
  'PUT /attempts/:id': storing(
    ({ account: { attempts, profile }, id, body, now }) =>
      attempts.find(attempt => attempt.id === id) ??
      startAttempt({
        ...attemptInputSchema.parse(body),
        id,
        userId: profile.id,
        others: attempts,
        now,
      }),
  ),
  'POST /attempts/:id/results': storing(
    ({ account: { attempts }, id, body, now }) =>
      applyProof(
        find(attempts, id),
        windowProofSchema.parse(body),
        attempts,
        now,
      ),
  ),
  'POST /attempts/:id/cancel': storing(({ account, id, body, now }) => {
    const { endedAt } = cancellationSchema.parse(body);
    return cancelAttempt(
      find(account.attempts, id),
      endedAt ? Date.parse(endedAt) : now,
    );
  }),
};
