import type { Units } from '@eqt/core/api/common';
import { Vibration } from 'react-native';
import { getSingle } from '../data/records';
import { database, read } from '../db';
import { noteAnnounced } from '../notifications/announced';
import { gateway } from '../notifications/gateway';
import { activeEnrollments } from '../quests/queries';
import { current, inTurn } from '../recorder/current';
import { getLive } from '../recorder/live';
import { logEvent } from '../recorder/logging';
import { saveSession, type Session } from '../recorder/session';
import { takeDueCues, type Cue, type Plan } from './due';
import { getCueSettings } from './settings';
import { say } from './voice';
import { noticeOf, speechOf } from './wording';

const BUZZ_MS = [0, 400, 200, 400];

/** Kept between deliveries, which must be short, until any row changes. */
let known: { accountId: string; plan: Plan } | undefined;
database.onChange(() => (known = undefined));

async function planFor(accountId: string): Promise<Plan> {
  if (known?.accountId === accountId) return known.plan;
  return read(async sql => {
    const plan = {
      settings: await getCueSettings(sql, accountId),
      units: (await getSingle(sql, accountId, 'profile'))?.units ?? 'km',
      enrollments: await activeEnrollments(sql, accountId),
    };
    known = { accountId, plan };
    return plan;
  });
}

async function notify(session: Session, cue: Cue, units: Units): Promise<void> {
  const notice = noticeOf(cue, units);
  if (!notice) return;
  const { id, accountId } = session.recording;
  // It is felt even where notifications are refused.
  Vibration.vibrate(BUZZ_MS);
  const about =
    cue.type === 'stop' ? `${cue.enrollment.id}:${cue.stop.amount}` : cue.type;
  await gateway.raise({
    id: `cue:${id}:${about}`,
    kind: 'milestones',
    destination: { screen: 'Record' },
    ...notice,
  });
  if (cue.type === 'stop' && cue.stop.amount < cue.enrollment.target)
    await noteAnnounced(accountId, cue.enrollment.id, cue.stop.name);
}

/** For the location task, after each delivery. */
export async function announceCues(): Promise<void> {
  const { session } = current;
  if (!session) return;
  const plan = await planFor(session.recording.accountId);
  const live = getLive();
  if (!live || current.session !== session) return;
  const cues = takeDueCues(plan, live, session.memory);
  if (!cues.length) return;
  // Stored first, so that a restart can't repeat them.
  await inTurn(async () => {
    if (current.session === session) await saveSession(session);
  });

  const { settings, units } = plan;
  for (const cue of cues)
    if (settings.alerts || cue.type !== 'stop')
      await notify(session, cue, units).catch(() =>
        logEvent(session, 'notification failed'),
      );
  if (!settings.speech) return;
  const spoken = say(cues.map(cue => speechOf(cue, units)).join(' ')).catch(
    () => logEvent(session, 'speech failed'),
  );
  // Waiting spends Android's job quota, but a runtime with no screen ends soon after its task.
  if (session.inherited) await spoken;
}
