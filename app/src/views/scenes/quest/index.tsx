import { trailOf } from '@eqt/core/trail/trail';
import type { ReactElement } from 'react';
import type { SceneProps } from '~/lib/nav/params';
import { useQuestDetail, type QuestDetail } from '~/lib/quests/detail';
import { QuestHero } from '~/views/components/courseProfile/hero';
import { Column } from '~/views/components/layout';
import { Loaded } from '~/views/components/loaded';
import { Album } from '~/views/components/postcard/album';
import { QuestNotFound, RouteNote } from '~/views/components/questFacts/notes';
import { QuestMap } from '~/views/components/questMap';
import { Screen } from '~/views/components/screen';
import { Actions } from './actions';
import { CountedActivities, SkippedActivities } from './ledger';
import { Milestones } from './milestones';
import { Pace } from './pace';
import { Standing } from './standing';

function QuestPage(detail: QuestDetail): ReactElement {
  const { enrollment, quest, ledger } = detail;
  const { questId, title, target, progress } = enrollment;
  const trail = trailOf(quest, target);
  return (
    <>
      <QuestHero {...{ questId, title, trail, progress }} />
      <Column padded>
        <Standing {...detail} trail={trail} />
        {trail && <QuestMap {...{ trail, enrollment }} />}
        {!!trail?.places.length && (
          <Album {...{ trail, enrollment }} steps={ledger.steps} />
        )}
        <Pace {...detail} />
        {!trail?.places.length && <Milestones {...detail} />}
        <CountedActivities {...detail} />
        <SkippedActivities {...detail} />
        <Actions {...detail} />
        <RouteNote quest={quest} />
      </Column>
    </>
  );
}

export function QuestScene({ route }: SceneProps<'Quest'>): ReactElement {
  const loading = useQuestDetail(route.params.enrollmentId);
  return (
    <Screen flush refreshable>
      <Loaded from={loading}>
        {detail => (detail ? <QuestPage {...detail} /> : <QuestNotFound />)}
      </Loaded>
    </Screen>
  );
}
