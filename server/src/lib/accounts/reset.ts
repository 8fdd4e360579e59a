import { randomInt } from 'node:crypto';
import type { Session } from '@eqt/core/api/accounts';
import { Refusal } from '@eqt/core/refusal';
import { MINUTE_MS, toInstant } from '@eqt/core/time';
import { and, eq, gt } from 'drizzle-orm';
import { createTransport } from 'nodemailer';
import { resetCodes } from '../db/schema/resetCodes';
import { digest } from '../secrets';
import type { Services } from '../services';
import { findByEmail } from './email';
import { hashPassword, storePassword } from './passwords';
import { beginSession } from './sessions';

export const RESET_MAIL_QUEUE = 'reset-mail';
export type ResetMailJob = { sealedEmail: string };

const CODE_MINUTES = 30;
const MAILS = { name: 'reset-mails', points: 5, seconds: 3600 };
const GUESSES = { name: 'reset-guesses', points: 10, seconds: 3600 };

const hashCode = (email: string, code: string): string =>
  digest(`${email} ${code.replace(/[\s-]/g, '')}`);

/** Does the same for any address: only the job finds out whether it has an account. */
export async function askForResetCode(
  { settings, limits, jobs, secrets }: Services,
  email: string,
): Promise<void> {
  if (!settings.SMTP_URL) {
    throw new Refusal(
      409,
      'mail_unavailable',
      'This server sends no mail. Ask the person who runs it to reset your password.',
    );
  }
  await limits.consume(MAILS, email);
  const job: ResetMailJob = { sealedEmail: await secrets.seal(email) };
  await jobs.send(RESET_MAIL_QUEUE, job);
}

export async function mailResetCode(
  { db, clock, secrets, settings, publicUrl }: Services,
  { sealedEmail }: ResetMailJob,
): Promise<void> {
  const email = await secrets.open(sealedEmail);
  const athlete = await findByEmail(db, email);
  if (!athlete) return;

  const code = String(randomInt(1e8)).padStart(8, '0');
  const terms = {
    codeHash: hashCode(email, code),
    expiresAt: toInstant(clock.now() + CODE_MINUTES * MINUTE_MS),
  };
  await db
    .insert(resetCodes)
    .values({ userId: athlete.id, ...terms })
    .onConflictDoUpdate({ target: resetCodes.userId, set: terms });
  await createTransport(settings.SMTP_URL).sendMail({
    from: settings.MAIL_FROM ?? {
      name: 'Endurance Quest Tracker',
      address: `no-reply@${new URL(publicUrl).hostname}`,
    },
    to: email,
    subject: 'Your password reset code',
    text: [
      `Enter this code in Endurance Quest Tracker: ${code}`,
      `It works once, for ${CODE_MINUTES} minutes.`,
      'If you did not ask for it, ignore this mail. Your password stays as it is.',
    ].join('\n\n'),
  });
}

export async function resetPassword(
  { limits, clock, transaction }: Services,
  { email, code, password }: Record<'email' | 'code' | 'password', string>,
): Promise<Session> {
  await limits.consume(GUESSES, email);
  const passwordHash = await hashPassword(password);
  return transaction(async tx => {
    const [used] = await tx
      .delete(resetCodes)
      .where(
        and(
          eq(resetCodes.codeHash, hashCode(email, code)),
          gt(resetCodes.expiresAt, toInstant(clock.now())),
        ),
      )
      .returning();
    if (!used) {
      throw new Refusal(
        400,
        'wrong_code',
        'That code is not right, or has expired. Ask for a new one.',
      );
    }
    await storePassword(tx, used.userId, passwordHash);
    return beginSession(tx, used.userId, clock.now());
  });
}
