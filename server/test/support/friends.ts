import { randomUUID } from 'node:crypto';
import type { NotificationPrefs, Outbox } from '@eqt/core/api/notifications';
import { ok, type TestAthlete } from './client';

/** Returns the request's id. */
export async function ask(from: TestAthlete, to: TestAthlete): Promise<string> {
  const id = randomUUID();
  await ok(from.put(`/friendships/${id}`, { addresseeId: to.id }));
  return id;
}

export async function befriend(
  from: TestAthlete,
  to: TestAthlete,
): Promise<string> {
  const id = await ask(from, to);
  await ok(to.put(`/friendships/${id}`, { state: 'accepted' }));
  return id;
}

export async function turnOn(
  athlete: TestAthlete,
  prefs: Partial<NotificationPrefs>,
  token = 'phone',
): Promise<void> {
  await ok(athlete.put('/push-token', { token, platform: 'ios' }));
  await ok(athlete.patch('/notification-prefs', prefs));
}

/** Takes what waits for one of the athlete's phones, as the app does. */
export async function collect(
  athlete: TestAthlete,
  token = 'phone',
): Promise<Outbox['entries'][number]['news'][]> {
  const { entries } = await ok(
    athlete.get<Outbox>(`/notifications?token=${token}`),
  );
  await ok(
    athlete.post('/notifications/received', {
      token,
      ids: entries.map(({ id }) => id),
    }),
  );
  return entries.map(({ news }) => news);
}
