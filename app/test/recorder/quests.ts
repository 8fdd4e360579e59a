import { catalogueQuests } from '@eqt/core/catalogue/quests';
import { newEnrollment } from '@eqt/core/quests/join';
import { toInstant } from '@eqt/core/time';
import { START } from './fixes';

/** Stores an enrolment from START on, in whichever process is running. */
export function join(sql, accountId, title, changes = {}) {
  const quest = catalogueQuests.find(quest => quest.title === title);
  const enrollment = newEnrollment({
    id: crypto.randomUUID(),
    userId: accountId,
    quest: { ...quest, ...changes },
    startedAt: toInstant(START),
    existing: [],
    now: START,
  });
  const { storeRows } = require('~/lib/data/storage');
  return storeRows(sql, accountId, 'enrollment', [enrollment]);
}
