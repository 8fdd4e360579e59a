import type { DistanceSport } from '@eqt/core/api/common';
import { toInstant } from '@eqt/core/time';
import type { Doubt } from '@eqt/core/track/fastStretches';
import { noGpsSecUntil } from '@eqt/core/track/silence';
import { outlineTrack, summariseTrack } from '@eqt/core/track/track';
import Constants from 'expo-constants';
import { t } from 'i18next';
import { storeActivity } from '../data/activityWrites';
import { transact } from '../db';
import { current, inTurn, stopUnneededUpdates } from './current';
import { deleteRecording } from './erase';
import {
  closeRecording,
  cutSummary,
  keptStart,
  spanOfStretch,
} from './figures';
import { logConditions } from './logging';
import { measureAgain, storeOutline } from './outline';
import { nowIn, saveSession, type Session } from './session';
import { dropSnapshotsFrom } from './snapshots';
import { defaultTitle } from './title';

/** If `work` fails, the recording stays as it was. */
const close = (work: (session: Session) => Promise<void>): Promise<string> =>
  inTurn(async () => {
    const { session } = current;
    if (!session) throw new Error(t('Nothing is being recorded.'));
    await work(session);
    current.session = null;
    await stopUnneededUpdates();
    return session.recording.id;
  });

export interface Ending {
  /** The sport that it really was. */
  sport?: DistanceSport;
  /** Cuts the stretches at such a pace. Their points stay on the phone. */
  without?: Doubt;
}

/** Resolves to the activity's id. */
export const finishRecording = ({
  sport,
  without,
}: Ending = {}): Promise<string> =>
  close(async session => {
    await logConditions(session);
    await saveSession(session);
    if (session.saveFailed)
      throw new Error(
        t('The phone may be full. Free up some storage, then finish again.'),
      );
    await transact(async sql => {
      const recording = { ...session.recording, ...(sport && { sport }) };
      const track = sport
        ? await measureAgain(sql, recording)
        : session.replay.track;
      const noGpsSec = noGpsSecUntil(track, nowIn(session));
      const outline = { ...outlineTrack(track), noGpsSec };
      const fast = without ? outline.fast[without] : [];
      recording.cuts = fast.map(one => spanOfStretch(one, outline.whole));
      const { lastFixAt, detail, ...figures } = fast.length
        ? await cutSummary(sql, recording, outline)
        : summariseTrack(track);
      const startedAt = keptStart(recording);

      await dropSnapshotsFrom(sql, recording.key, 0);
      await storeOutline(sql, recording.key, outline);
      await closeRecording(sql, recording, outline, lastFixAt);
      await storeActivity(sql, recording.accountId, recording.id, {
        ...figures,
        detail: {
          ...detail,
          ...(!fast.length && { noGpsSec }),
          recordedOn: Constants.deviceName?.slice(0, 60),
        },
        title: defaultTitle({ ...recording, startedAt }),
        sport: recording.sport,
        source: 'gps',
        startedAt: toInstant(startedAt),
        endedAt: toInstant(Math.max(startedAt, lastFixAt ?? 0)),
      });
    });
  });

export async function discardRecording(): Promise<void> {
  await close(({ recording }) =>
    transact(sql => deleteRecording(sql, recording.accountId, recording.id)),
  );
}
