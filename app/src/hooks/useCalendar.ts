import type { Calendar } from '@eqt/core/activities/typedStart';
import type { Sport } from '@eqt/core/api/common';
import { deviceNow } from '~/lib/clock';
import { useActiveEnrollments } from '~/lib/quests/queries';

/** What a form needs to date an activity of some sport, as of the moment that it asks. */
export function useCalendar(): (sport: Sport) => Calendar {
  const { data: quests = [] } = useActiveEnrollments();
  return sport => ({
    now: deviceNow(),
    questStarts: quests.flatMap(quest =>
      quest.sport === sport ? quest.startedAt : [],
    ),
  });
}
