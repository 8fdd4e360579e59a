import { milestonesPassed } from '@eqt/core/quests/milestones';
import type { ReactElement } from 'react';
import { useQuestMoves } from '~/lib/quests/moves';
import { courseFor } from '~/util/questWords';
import { ArrivalView } from '~/views/components/arrivalView';
import { Card } from '~/views/components/card';

const SHOWN = 2;

/** The checkpoints that an activity reached. Straight after Finish, the first has its whole postcard. */
export function Reached({
  activityId,
  justFinished,
}: {
  activityId: string;
  justFinished?: boolean;
}): ReactElement | null {
  const arrivals = (useQuestMoves(activityId).data?.counted ?? [])
    .map(({ enrollment, step: { before, after } }) => ({
      enrollment,
      before,
      after,
    }))
    .filter(({ enrollment, before, after }) => {
      const course = courseFor(enrollment);
      return (
        course.checkpoints.length > 0 &&
        after < enrollment.target &&
        milestonesPassed(course, before, after).length > 0
      );
    });
  if (!arrivals.length) return null;
  return (
    <Card flush>
      {arrivals.slice(0, SHOWN).map((arrival, index) => (
        <ArrivalView
          key={arrival.enrollment.id}
          arrival={arrival}
          large={justFinished && index === 0}
        />
      ))}
    </Card>
  );
}
