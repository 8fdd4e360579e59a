import type { Friendship } from '@eqt/core/api/friends';
import type { Db } from '../db/types';

export const listFriendships = async (
  _db: Db,
  _athleteId: string,
): Promise<Friendship[]> => [];
