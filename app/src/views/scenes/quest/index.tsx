import type { ReactElement } from 'react';
import type { SceneProps } from '~/lib/nav/params';
import { useQuestDetail } from '~/lib/quests/detail';
import { Column } from '~/views/components/layout';
import { Loaded } from '~/views/components/loaded';
import { QuestNotFound } from '~/views/components/questFacts/notes';
import { QuestMap } from '~/views/components/questMap';
import { Screen } from '~/views/components/screen';
import { Actions } from './actions';
import { Checkpoints } from './checkpoints';
import { CountedActivities, SkippedActivities } from './ledger';
import { Pace } from './pace';
import { Standing } from './standing';

export function QuestScene({ route }: SceneProps<'Quest'>): ReactElement {
  const loading = useQuestDetail(route.params.enrollmentId);
  return (
    <Screen flush refreshable>
      <Loaded from={loading}>
        {detail =>
          detail ? (
            <>
              {detail.quest && (
                <QuestMap
                  quest={detail.quest}
                  target={detail.enrollment.target}
                  progress={detail.enrollment.progress}
                />
              )}
              <Column padded>
                <Standing {...detail} />
                <Pace {...detail} />
                <Checkpoints {...detail} />
                <CountedActivities {...detail} />
                <SkippedActivities {...detail} />
                <Actions {...detail} />
              </Column>
            </>
          ) : (
            <QuestNotFound />
          )
        }
      </Loaded>
    </Screen>
  );
}
