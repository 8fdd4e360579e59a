import type { Session } from '@eqt/core/api/accounts';
import { Refusal } from '@eqt/core/refusal';
import { and, eq, exists, or } from 'drizzle-orm';
import { activities } from '../db/schema/activities';
import { athletes } from '../db/schema/athletes';
import { friendships, involves } from '../db/schema/friendships';
import { quests } from '../db/schema/quests';
import { stravaLinks } from '../db/schema/strava';
import type { Db } from '../db/types';
import type { Services } from '../services';
import { findByEmail } from './email';
import {
  type CodeMailJob,
  issueCode,
  sendMail,
  spendCode,
} from './mailedCodes';
import { hashPassword, storePassword } from './passwords';
import { beginSession } from './sessions';

const UNCONFIRMED =
  "This address was never confirmed, so it can't reset the account's password. Confirm it in Settings on a phone that is still signed in, or ask the person who runs the server.";

/** An unconfirmed address may be a mistyped one, whose owner must get nothing of the athlete's. */
async function isGuarded(db: Db, id: string): Promise<boolean> {
  const holdings = [
    ...[activities, quests, stravaLinks].map(table =>
      db.select({ id: table.userId }).from(table).where(eq(table.userId, id)),
    ),
    db.select().from(friendships).where(involves(id)),
  ];
  const guarded = and(
    eq(athletes.id, id),
    eq(athletes.emailConfirmed, false),
    or(...holdings.map(exists)),
  );
  return (await db.$count(athletes, guarded)) > 0;
}

export async function mailCode(
  services: Services,
  { sealedEmail, confirms }: CodeMailJob,
): Promise<void> {
  const email = await services.secrets.open(sealedEmail);
  const athlete = await findByEmail(services.db, email);
  if (!athlete) return;
  if (!confirms && (await isGuarded(services.db, athlete.id)))
    return sendMail(services, email, 'Your password reset', [UNCONFIRMED]);

  const lines = await issueCode(services, athlete.id, email);
  await (confirms
    ? sendMail(services, email, 'Confirm your email address', [
        ...lines,
        'If you did not ask for it, someone mistyped their address. Ignore this mail.',
      ])
    : sendMail(services, email, 'Your password reset code', [
        ...lines,
        'If you did not ask for it, ignore this mail. Your password stays as it is.',
      ]));
}

export async function resetPassword(
  { clock, transaction }: Services,
  { email, code, password }: Record<'email' | 'code' | 'password', string>,
): Promise<Session> {
  return transaction(async tx => {
    const id = await spendCode(tx, email, code, clock.now());
    if (await isGuarded(tx, id))
      throw new Refusal(403, 'email_unconfirmed', UNCONFIRMED);
    await tx
      .update(athletes)
      .set({ emailConfirmed: true })
      .where(eq(athletes.id, id));
    await storePassword(tx, id, await hashPassword(password));
    return beginSession(tx, id, clock.now());
  });
}
