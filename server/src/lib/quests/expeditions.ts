import { isDeepStrictEqual } from 'node:util';
import type { Expedition, ExpeditionInput } from '@eqt/core/api/expeditions';
import { planExpedition } from '@eqt/core/expeditions/plan';
import { Refusal } from '@eqt/core/refusal';
import { quests } from '../db/schema/quests';
import type { Db } from '../db/types';
import { rowWriter } from '../db/upsert';
import type { Turn } from '../db/withAthlete';
import { enrol } from './enrol';
import { findQuest } from './store';

const writeQuests = rowWriter(quests);

/** A repeat gives back what it made. An expedition never changes once it is drawn. */
export async function saveExpedition(
  tx: Db,
  turn: Turn,
  { id, ...input }: ExpeditionInput & { id: string },
): Promise<Expedition> {
  const { quest, enrollment } = planExpedition(
    id,
    turn.userId,
    input,
    turn.now,
  );
  const known = await findQuest(tx, turn.userId, id);
  if (!known) await writeQuests(tx, [{ id, userId: turn.userId, quest }]);
  // Through JSON, as the stored one has been, which turns -0 into 0.
  else if (!isDeepStrictEqual(known, JSON.parse(JSON.stringify(quest)))) {
    throw new Refusal(409, 'id_taken', 'That id belongs to another quest.');
  }
  return {
    quest,
    enrollment: await enrol(tx, turn, {
      id: enrollment.id,
      quest,
      startedAt: enrollment.startedAt,
    }),
  };
}
