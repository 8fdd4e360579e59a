import type { Session } from '@eqt/core/api/accounts';
import { Refusal } from '@eqt/core/refusal';
import { eq } from 'drizzle-orm';
import { athletes } from '../db/schema/athletes';
import type { Db } from '../db/types';
import { withAthlete } from '../turns';
import type { Services } from '../services';
import { hashPassword, isPassword, passwordHashOf } from './passwords';
import { newAthlete } from './profile';
import { beginSession } from './sessions';

// The tight limit is per network, so that a stranger's guesses don't lock the athlete out.
const GUESSES_FROM_NETWORK = { name: 'guesses', points: 10, seconds: 900 };
const GUESSES_IN_ALL = { name: 'all-guesses', points: 100, seconds: 3600 };

type Credentials = { email: string; password: string };

export const findByEmail = async (
  db: Db,
  email: string,
): Promise<typeof athletes.$inferSelect | undefined> =>
  (await db.select().from(athletes).where(eq(athletes.email, email)))[0];

export const emailTaken = (advice: string): Refusal =>
  new Refusal(
    409,
    'email_taken',
    `That email address already has an account. ${advice}`,
  );

export async function signUp(
  { clock, transaction }: Services,
  { email, password }: Credentials,
): Promise<Session> {
  const passwordHash = await hashPassword(password);
  return transaction(async tx => {
    const [athlete] = await tx
      .insert(athletes)
      .values({
        ...newAthlete(clock.now()),
        email,
        emailConfirmed: false,
        passwordHash,
      })
      .onConflictDoNothing()
      .returning({ id: athletes.id });
    if (!athlete) throw emailTaken('Sign in instead.');
    return beginSession(tx, athlete.id, clock.now());
  });
}

export async function signIn(
  services: Services,
  { email, password }: Credentials,
  network: string,
): Promise<Session> {
  const { db, limits, clock } = services;
  const athlete = await findByEmail(db, email);
  // Guesses count against one password, so a new one ends every lock-out.
  const guessed = `${email} ${athlete?.passwordHash}`;
  await limits.consume(GUESSES_FROM_NETWORK, `${network} ${guessed}`);
  await limits.consume(GUESSES_IN_ALL, guessed);
  const wrong = new Refusal(
    401,
    'wrong_credentials',
    'The email address or the password is not right.',
  );
  const matches = await isPassword(password, athlete?.passwordHash);
  if (!athlete || !matches) throw wrong;

  await limits.reset(GUESSES_FROM_NETWORK, `${network} ${guessed}`);
  await limits.reset(GUESSES_IN_ALL, guessed);
  return withAthlete(services, athlete.id, async tx => {
    // A reset may have come in while the password was being checked.
    const current = await passwordHashOf(tx, athlete.id);
    if (current !== athlete.passwordHash) throw wrong;
    return beginSession(tx, athlete.id, clock.now());
  });
}
