import { randomInt, randomUUID } from 'node:crypto';
import type { Profile, ProfileFields } from '@eqt/core/api/accounts';
import { searchKey } from '@eqt/core/friends/search';
import { toInstant } from '@eqt/core/time';
import { eq } from 'drizzle-orm';
import { athletes } from '../db/schema/athletes';
import { withAthlete } from '../db/withAthlete';
import type { Services } from '../services';

/** No vowels, so that a tag spells nothing, and no look-alikes. */
const TAG_LETTERS = '23456789bcdfghjkmnpqrstvwxz';

export const profileColumns = {
  id: athletes.id,
  authUserId: athletes.id,
  displayName: athletes.displayName,
  tag: athletes.tag,
  email: athletes.email,
  units: athletes.units,
  sports: athletes.sports,
  onboarded: athletes.onboarded,
  createdAt: athletes.createdAt,
};

export const newAthlete = (now: number): typeof athletes.$inferInsert => ({
  id: randomUUID(),
  tag: Array.from(
    { length: 4 },
    () => TAG_LETTERS[randomInt(TAG_LETTERS.length)],
  ).join(''),
  createdAt: toInstant(now),
});

export function updateProfile(
  services: Services,
  id: string,
  { displayName, units, sports }: Partial<ProfileFields>,
): Promise<Profile> {
  return withAthlete(services, id, async tx => {
    const [profile] = await tx
      .update(athletes)
      .set({
        // Keeps the statement valid when nothing is given.
        id,
        units,
        sports: sports && [...new Set(sports)],
        ...(displayName && {
          displayName,
          searchName: searchKey(displayName),
          onboarded: true,
        }),
      })
      .where(eq(athletes.id, id))
      .returning(profileColumns);
    return profile!;
  });
}
