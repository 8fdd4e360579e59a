import { profileSchema } from '@eqt/core/api/accounts';
import { byIdSchema, readableRows, sportSchema } from '@eqt/core/api/common';
import { friendshipSchema } from '@eqt/core/api/friends';
import { changesSchema } from '@eqt/core/api/sync';
import { findChallengeTemplate } from '@eqt/core/catalogue/challenges';
import { z } from 'zod';

/** A newer server may send a sport, a state or a template that this app doesn't know. */
const sifted = <Row extends z.ZodType>(row: Row) =>
  z.array(z.unknown()).transform(given => {
    const rows: z.output<Row>[] = [];
    const unreadableIds: string[] = [];
    for (const each of given) {
      const { success, data } = row.safeParse(each);
      if (success) rows.push(data);
      else unreadableIds.push(byIdSchema.safeParse(each).data?.id ?? '');
    }
    return { rows, unreadableIds };
  });

const { shape } = changesSchema;

/** A reply of `GET /sync`, as far as this app can read it. */
export const pageSchema = changesSchema.extend({
  activities: sifted(shape.activities.element),
  quests: sifted(shape.quests.element),
  enrollments: sifted(shape.enrollments.element),
  attempts: sifted(
    shape.attempts.element.refine(row => findChallengeTemplate(row.templateId)),
  ),
  badges: sifted(shape.badges.element),
  profile: profileSchema.extend({ sports: readableRows(sportSchema) }),
  stravaLink: shape.stravaLink.catch(null),
  friendships: readableRows(friendshipSchema).optional(),
});
export type Page = z.infer<typeof pageSchema>;

/** The kind of row in each list. */
export const KIND_OF_LIST = {
  activities: 'activity',
  quests: 'quest',
  enrollments: 'enrollment',
  attempts: 'attempt',
  badges: 'badge',
} as const;
export type List = keyof typeof KIND_OF_LIST;
export const LISTS = Object.keys(KIND_OF_LIST) as List[];
