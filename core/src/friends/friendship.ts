import type { Answer, Friendship } from '../api/friends';
import { Refusal } from '../refusal';

export type Tie = Omit<Friendship, 'other'>;

export const otherSide = (tie: Tie, athleteId: string): string =>
  tie.requesterId === athleteId ? tie.addresseeId : tie.requesterId;

/** What two athletes have after one asks, given what they had. Crossed requests become a friendship. */
export function askFriend(request: Omit<Tie, 'state'>, known?: Tie): Tie {
  if (request.requesterId === request.addresseeId) {
    throw new Refusal(
      400,
      'own_friend',
      'You cannot add yourself as a friend.',
    );
  }
  const asksAnew =
    known?.state === 'declined' &&
    (known.id !== request.id || known.requesterId !== request.requesterId);
  if (!known || asksAnew) return { ...request, state: 'pending' };
  return known.state === 'pending' && known.addresseeId === request.requesterId
    ? { ...known, state: 'accepted' }
    : known;
}

export function answerFriend<T extends Tie>(
  tie: T,
  athleteId: string,
  state: Answer,
): T {
  if (tie.addresseeId !== athleteId) {
    throw new Refusal(
      403,
      'not_addressee',
      'Only the athlete who was asked can answer a friend request.',
    );
  }
  if (tie.state === 'declined' && state === 'accepted') {
    throw new Refusal(
      409,
      'request_declined',
      'This request was declined. Send a new one to become friends.',
    );
  }
  return { ...tie, state };
}

export type Standing = 'friend' | 'asksMe' | 'askedByMe' | 'stranger';

/** How the other athlete stands to this one. A declined request leaves them strangers. */
export function standingOf(friendship: Friendship | undefined): Standing {
  if (friendship?.state === 'accepted') return 'friend';
  if (friendship?.state !== 'pending') return 'stranger';
  return friendship.requesterId === friendship.other.id
    ? 'asksMe'
    : 'askedByMe';
}
