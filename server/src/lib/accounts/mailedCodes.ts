import { Refusal } from '@eqt/core/refusal';
import { MINUTE_MS, toInstant } from '@eqt/core/time';
import { and, eq, gt } from 'drizzle-orm';
import { createTransport } from 'nodemailer';
import { resetCodes } from '../db/schema/resetCodes';
import type { Db } from '../db/types';
import { digest, randomLetters } from '../secrets';
import type { Services } from '../services';

// A code proves that its holder reads the address's mail. It has 57 bits, so wrong guesses need no
// limit by address, with which a stranger could lock the owner out.

export const CODE_MAIL_QUEUE = 'reset-mail';
export type CodeMailJob = { sealedEmail: string; confirms?: boolean };

/** As long as the limit on mails, so that whoever meets that limit has a good code waiting. */
const CODE_MINUTES = 60;
const MAILS = { name: 'reset-mails', points: 5, seconds: CODE_MINUTES * 60 };

const hashCode = (email: string, code: string): string =>
  digest(`${email} ${code.toLowerCase().replace(/[^a-z\d]/g, '')}`);

/** Does the same for any address: only the job finds out whether it has an account. */
export async function askForCode(
  { settings, limits, jobs, secrets }: Services,
  email: string,
  { confirms = false } = {},
): Promise<void> {
  if (!settings.SMTP_URL) {
    throw new Refusal(
      409,
      'mail_unavailable',
      'This server sends no mail. Ask the person who runs it to reset your password.',
    );
  }
  await limits.consume(MAILS, email);
  const job: CodeMailJob = { sealedEmail: await secrets.seal(email), confirms };
  await jobs.send(CODE_MAIL_QUEUE, job);
}

/** Replaces the athlete's last code. Gives the lines that tell it. */
export async function issueCode(
  { db, clock }: Services,
  userId: string,
  email: string,
): Promise<string[]> {
  const code = [4, 4, 4].map(randomLetters).join('-');
  const terms = {
    codeHash: hashCode(email, code),
    expiresAt: toInstant(clock.now() + CODE_MINUTES * MINUTE_MS),
  };
  await db
    .insert(resetCodes)
    .values({ userId, ...terms })
    .onConflictDoUpdate({ target: resetCodes.userId, set: terms });
  return [
    `Enter this code in Endurance Quest Tracker: ${code}`,
    `It works once, for ${CODE_MINUTES} minutes.`,
  ];
}

export async function sendMail(
  { settings, publicUrl }: Services,
  to: string,
  subject: string,
  paragraphs: string[],
): Promise<void> {
  await createTransport(settings.SMTP_URL).sendMail({
    from: settings.MAIL_FROM ?? {
      name: 'Endurance Quest Tracker',
      address: `no-reply@${new URL(publicUrl).hostname}`,
    },
    to,
    subject,
    text: paragraphs.join('\n\n'),
  });
}

/** Gives the id of the athlete that it was issued for. */
export async function spendCode(
  tx: Db,
  email: string,
  code: string,
  now: number,
): Promise<string> {
  const [spent] = await tx
    .delete(resetCodes)
    .where(
      and(
        eq(resetCodes.codeHash, hashCode(email, code)),
        gt(resetCodes.expiresAt, toInstant(now)),
      ),
    )
    .returning();
  if (spent) return spent.userId;
  throw new Refusal(
    400,
    'wrong_code',
    'That code is not right, or has expired. Use the latest mail, or ask for a new code.',
  );
}
