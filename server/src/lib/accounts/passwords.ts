import { Refusal } from '@eqt/core/refusal';
import { hash, verify } from '@node-rs/argon2';
import { eq } from 'drizzle-orm';
import { athletes } from '../db/schema/athletes';
import { resetCodes } from '../db/schema/resetCodes';
import type { Db } from '../db/types';
import { withAthlete } from '../turns';
import type { Services } from '../services';
import { endSessionsOf } from './sessions';

const CHANGES = { name: 'password-change', points: 10, seconds: 900 };

// Keyboards differ in how they compose an accented letter.
export const hashPassword = (password: string): Promise<string> =>
  hash(password.normalize('NFKC'));

/** Takes as long when there is no hash to compare with, so that timing reveals no account. */
export async function isPassword(
  password: string,
  passwordHash: string | null | undefined,
): Promise<boolean> {
  if (passwordHash) return verify(passwordHash, password.normalize('NFKC'));
  await hashPassword(password);
  return false;
}

export async function passwordHashOf(
  db: Db,
  id: string,
): Promise<string | null | undefined> {
  const [row] = await db.select().from(athletes).where(eq(athletes.id, id));
  return row?.passwordHash;
}

/** Also voids what the old password gave: its sessions but for one, and any reset code. */
export async function storePassword(
  tx: Db,
  id: string,
  passwordHash: string,
  keepToken?: string,
): Promise<void> {
  await tx.update(athletes).set({ passwordHash }).where(eq(athletes.id, id));
  await tx.delete(resetCodes).where(eq(resetCodes.userId, id));
  await endSessionsOf(tx, id, keepToken);
}

/** Not a 401, which would sign the athlete out. */
const wrongPassword = (): Refusal =>
  new Refusal(403, 'wrong_password', 'The current password is not right.');

/** Runs `work` under the athlete's lock, if `password` is theirs. */
export async function withPassword<Result>(
  services: Services,
  id: string,
  password: string,
  work: (tx: Db) => Promise<Result>,
): Promise<Result> {
  await services.limits.consume(CHANGES, id);
  const current = await passwordHashOf(services.db, id);
  if (!current) {
    throw new Refusal(
      409,
      'no_password',
      'This account signs in with Apple, and has no password.',
    );
  }
  if (!(await isPassword(password, current))) throw wrongPassword();
  return withAthlete(services, id, async tx => {
    if ((await passwordHashOf(tx, id)) !== current) throw wrongPassword();
    return work(tx);
  });
}

export async function changePassword(
  services: Services,
  { id, token }: { id: string; token: string },
  change: { currentPassword: string; password: string },
): Promise<void> {
  await withPassword(services, id, change.currentPassword, async tx =>
    storePassword(tx, id, await hashPassword(change.password), token),
  );
}
