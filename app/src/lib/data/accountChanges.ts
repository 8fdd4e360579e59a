import { ALL_OFF } from '@eqt/core/api/notifications';
import { editMade, takeLater } from '@eqt/core/edits';
import { answerFriend, askFriend } from '@eqt/core/friends/friendship';
import type { Sql } from '../db/database';
import { removeUnconfirmed, storeUnconfirmed } from './originals';
import type { AccountChange } from './queued';
import { getRecord, getSingle } from './records';

/** Shows at once what the server will make of it. */
export async function applyAccountChange(
  sql: Sql,
  accountId: string,
  change: AccountChange & { at: string },
): Promise<void> {
  if (change.type === 'endFriendship')
    return removeUnconfirmed(sql, accountId, 'friendship', change.id);

  if (change.type === 'saveFriendship') {
    const { id, state } = change;
    const known = await getRecord(sql, accountId, 'friendship', id);
    const other = known?.other ?? change.other;
    if (!other) return;
    const request = { id, requesterId: accountId, addresseeId: other.id };
    const tie =
      state && known
        ? answerFriend(known, accountId, state)
        : askFriend(request, known ?? undefined);
    return storeUnconfirmed(sql, accountId, 'friendship', [{ ...tie, other }]);
  }

  const profile = await getSingle(sql, accountId, 'profile');
  if (!profile) return;
  const later = <Fields extends object>(
    fields: Fields,
    { type: _type, at, ...edit }: typeof change,
  ) =>
    takeLater(
      { fields, editedAt: profile.editedAt },
      editMade(edit as Partial<Fields>, at),
    );
  if (change.type === 'editProfile') {
    const { fields, editedAt } = later(profile, change);
    const onboarded = profile.onboarded || !!change.displayName;
    return storeUnconfirmed(sql, accountId, 'profile', [
      { ...fields, editedAt, onboarded },
    ]);
  }
  const prefs = await getSingle(sql, accountId, 'notificationPrefs');
  const { fields, editedAt } = later(prefs ?? ALL_OFF, change);
  await storeUnconfirmed(sql, accountId, 'notificationPrefs', [fields]);
  await storeUnconfirmed(sql, accountId, 'profile', [{ ...profile, editedAt }]);
}
