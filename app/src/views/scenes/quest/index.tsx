import { hasCheckpoints } from '@eqt/core/quests/milestones';
import { trailOf } from '@eqt/core/trail/trail';
import type { ReactElement } from 'react';
import type { SceneProps } from '~/lib/routes/params';
import { useQuestOverview, type QuestOverview } from '~/lib/quests/overview';
import { QuestHero } from '~/views/components/courseProfile/hero';
import { Column } from '~/views/components/layout';
import { Loaded } from '~/views/components/loaded';
import { Album } from '~/views/components/postcard/album';
import { QuestNotFound, RouteNote } from '~/views/components/questFacts/notes';
import { QuestMap } from '~/views/components/questMap';
import { Screen } from '~/views/components/screen';
import { Actions } from './actions';
import { CountedActivities } from './ledger';
import { Milestones } from './milestones';
import { OwnQuestActions } from './ownQuest';
import { Pace } from './pace';
import { SkippedActivities } from './skipped';
import { Standing } from './standing';

function QuestPage(detail: QuestOverview): ReactElement {
  const { enrollment, quest, reaching } = detail;
  const { questId, title, target, progress } = enrollment;
  const trail = trailOf(quest, target);
  return (
    <>
      <QuestHero {...{ questId, title, trail, progress }} />
      <Column padded>
        <Standing {...detail} trail={trail} />
        {trail && <QuestMap {...{ trail, enrollment }} />}
        {!!trail?.places.length && (
          <Album {...{ trail, enrollment }} steps={reaching} />
        )}
        <Pace {...detail} />
        {!hasCheckpoints(detail.course) && <Milestones {...detail} />}
        <CountedActivities {...detail} />
        <SkippedActivities enrollmentId={enrollment.id} />
        <Actions {...detail} />
        {!!quest?.ownerId && <OwnQuestActions quest={quest} />}
        <RouteNote quest={quest} />
      </Column>
    </>
  );
}

export function QuestScene({ route }: SceneProps<'Quest'>): ReactElement {
  const loading = useQuestOverview(route.params.enrollmentId);
  return (
    <Screen flush refreshable>
      <Loaded from={loading}>
        {detail => (detail ? <QuestPage {...detail} /> : <QuestNotFound />)}
      </Loaded>
    </Screen>
  );
}
