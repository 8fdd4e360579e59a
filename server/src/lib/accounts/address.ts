import type { Profile } from '@eqt/core/api/accounts';
import { Refusal } from '@eqt/core/refusal';
import { eq } from 'drizzle-orm';
import { athletes } from '../db/schema/athletes';
import { resetCodes } from '../db/schema/resetCodes';
import { withAthlete } from '../turns';
import type { Services } from '../services';
import { emailTaken, findByEmail } from './email';
import { askForCode, spendCode } from './mailedCodes';
import { withPassword } from './passwords';
import { profileColumns } from './profile';

/** Changing the address must not be a way to mail any number of strangers. */
const CONFIRMATIONS = { name: 'confirmations', points: 10, seconds: 3600 };

function addressOf({ email }: Profile): string {
  if (email) return email;
  throw new Refusal(
    409,
    'no_email',
    'This account signs in with Apple, and has no email address here.',
  );
}

export const changeEmail = (
  services: Services,
  athlete: Profile,
  { email, password }: { email: string; password: string },
): Promise<Profile> =>
  withPassword(services, athlete.id, password, async tx => {
    const holder = await findByEmail(tx, email);
    if (holder?.id === athlete.id) return athlete;
    if (holder) throw emailTaken('Choose another.');
    await tx.delete(resetCodes).where(eq(resetCodes.userId, athlete.id));
    const [changed] = await tx
      .update(athletes)
      .set({ email, emailConfirmed: false })
      .where(eq(athletes.id, athlete.id))
      .returning(profileColumns);
    return changed!;
  });

export async function askForConfirmation(
  services: Services,
  athlete: Profile,
): Promise<void> {
  const email = addressOf(athlete);
  await services.limits.consume(CONFIRMATIONS, athlete.id);
  await askForCode(services, email, { confirms: true });
}

export async function confirmEmail(
  services: Services,
  athlete: Profile,
  code: string,
): Promise<Profile> {
  if (athlete.emailConfirmed) return athlete;
  const email = addressOf(athlete);
  return withAthlete(services, athlete.id, async tx => {
    await spendCode(tx, email, code, services.clock.now());
    const [confirmed] = await tx
      .update(athletes)
      .set({ emailConfirmed: true })
      .where(eq(athletes.id, athlete.id))
      .returning(profileColumns);
    return confirmed!;
  });
}
