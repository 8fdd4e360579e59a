import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction, type Action } from '~/util/hooks/useAction';
import { pauseRecording, resumeRecording } from '~/lib/recorder/controls';
import type { LiveRecording } from '~/lib/recorder/live';
import { Button } from '~/views/components/button';
import { Inline } from '~/views/components/layout';
import { NextCheckpoint } from '~/views/components/nextCheckpoint';
import { Notice } from '~/views/components/notice';
import { canRecord } from '~/lib/location/access';
import { AccessNotice, type AccessProps } from './accessNotice';
import { CueCard } from './cueCard';
import { Figures } from './figures';
import { FinishButton } from './finishButton';
import { LiveMap } from './liveMap';
import { Page } from './page';
import { LostSignalNotice, RecoveredNotice, UnsavedNotice } from './trouble';
import type { Gesture } from './useFinish';
import { useSecondTap } from './useSecondTap';

interface Props extends AccessProps {
  live: LiveRecording;
  finish: Action<[Gesture]>;
}

export function Running({ live, finish, ...accessProps }: Props): ReactElement {
  const { t } = useTranslation();
  const resume = useAction(resumeRecording);
  const lines = useMemo(() => live.line(), [live]);
  const allowed = canRecord(accessProps.access);
  const isSecondTap = useSecondTap(live);

  return (
    <Page
      footer={
        <>
          <Notice
            tone="error"
            title={t('Recording did not resume')}
            message={resume.error}
          />
          <Notice
            tone="error"
            title={t('Not finished, and nothing is lost')}
            message={finish.error}
          />
          <Inline align="stretch">
            {live.pausedAt === null ? (
              <Button
                grow
                icon="pause"
                label={t('Pause')}
                onPress={() => isSecondTap() || pauseRecording()}
              />
            ) : (
              <Button
                grow
                icon="play"
                label={t('Resume')}
                disabled={!allowed}
                onPress={() => resume.run()}
              />
            )}
            <FinishButton
              onFinish={gesture => {
                if (gesture === 'hold' || !isSecondTap())
                  void finish.run(gesture);
              }}
            />
          </Inline>
        </>
      }
    >
      <UnsavedNotice live={live} />
      {!allowed && <AccessNotice {...accessProps} />}
      <RecoveredNotice
        live={live}
        onKeptMoving={() => resume.run({ keptMoving: true })}
      />
      <Figures live={live} />
      <LostSignalNotice live={live} />
      <NextCheckpoint
        sport={live.sport}
        liveDistanceM={live.figures.believableM}
        startedAt={live.startedAt}
      />
      <LiveMap lines={lines} position={live.figures.position} />
      <CueCard />
      {allowed && <AccessNotice {...accessProps} />}
    </Page>
  );
}
