import { noGpsSecUntil } from '@eqt/core/track/silence';
import { summariseTrack } from '@eqt/core/track/track';
import { t } from 'i18next';
import { transact } from '../db';
import { current, inTurn, stopUnneededUpdates } from './current';
import { deleteRecording } from './erase';
import { logConditions } from './logging';
import { trackUntil } from './replay';
import { saveActivity } from './saveActivity';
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

/** Resolves to the activity's id. What follows `trimAt` is left out of it, but stays on the phone. */
export const finishRecording = (trimAt?: number): Promise<string> =>
  close(async session => {
    await logConditions(session);
    await saveSession(session);
    if (session.saveFailed)
      throw new Error(
        t('The phone may be full. Free up some storage, then finish again.'),
      );
    const { recording, replay } = session;
    await transact(async sql => {
      const track =
        trimAt === undefined
          ? replay.track
          : await trackUntil(sql, recording, trimAt);
      const summary = summariseTrack(track);
      if (trimAt === undefined)
        summary.detail.noGpsSec = noGpsSecUntil(track, nowIn(session));
      await dropSnapshotsFrom(sql, recording.key, 0);
      await saveActivity(sql, recording, summary, {
        title: defaultTitle(recording),
        sport: recording.sport,
      });
    });
  });

export async function discardRecording(): Promise<void> {
  await close(({ recording }) =>
    transact(sql => deleteRecording(sql, recording.accountId, recording.id)),
  );
}
