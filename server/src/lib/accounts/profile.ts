import { randomUUID } from 'node:crypto';
import type { Profile, ProfileFields } from '@eqt/core/api/accounts';
import { searchKey } from '@eqt/core/friends/search';
import { RULES_VERSION } from '@eqt/core/rulesVersion';
import { toInstant } from '@eqt/core/time';
import { eq } from 'drizzle-orm';
import { withLaterSettings } from '../laterSettings';
import { athletes } from '../db/schema/athletes';
import { takeTurn } from '../turns';
import { randomLetters } from '../secrets';
import type { Services } from '../services';

export const profileColumns = {
  id: athletes.id,
  authUserId: athletes.id,
  displayName: athletes.displayName,
  tag: athletes.tag,
  email: athletes.email,
  emailConfirmed: athletes.emailConfirmed,
  units: athletes.units,
  sports: athletes.sports,
  onboarded: athletes.onboarded,
  createdAt: athletes.createdAt,
  editedAt: athletes.editedAt,
};

export const newAthlete = (now: number): typeof athletes.$inferInsert => ({
  id: randomUUID(),
  tag: randomLetters(4),
  rulesVersion: RULES_VERSION,
  createdAt: toInstant(now),
});

export const updateProfile = (
  services: Services,
  id: string,
  edit: Partial<ProfileFields> & { at?: string },
): Promise<Profile> =>
  takeTurn(services, id, async (tx, turn) => {
    const own = eq(athletes.id, id);
    const [current] = await tx.select(profileColumns).from(athletes).where(own);
    const { displayName, units, sports } = await withLaterSettings(
      tx,
      turn,
      current!,
      edit,
    );
    const [profile] = await tx
      .update(athletes)
      .set({
        units,
        sports: [...new Set(sports)],
        ...(edit.displayName && {
          displayName,
          searchName: searchKey(displayName),
          onboarded: true,
        }),
      })
      .where(own)
      .returning(profileColumns);
    return profile!;
  });
