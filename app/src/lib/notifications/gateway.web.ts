import { SECOND_MS } from '@eqt/core/time';
import { EventEmitter } from 'expo';
import { serverNow } from '../clock';
import type { Permission, PlannedPush, Push, PushGateway } from './push';
import { installationToken } from './token';

const PERMISSIONS = {
  granted: 'granted',
  denied: 'refused',
  default: 'unasked',
} as const;

type Handler = (push: Push) => void;

const events = new EventEmitter<{ received: Handler; opened: Handler }>();
const showing = new Set<Notification>();
let planned: PlannedPush[] = [];
let ticker: ReturnType<typeof setInterval> | undefined;

const permission = async (): Promise<Permission> =>
  'Notification' in window ? PERMISSIONS[Notification.permission] : 'refused';

function listen(event: 'received' | 'opened', handler: Handler): () => void {
  const subscription = events.addListener(event, handler);
  return () => subscription.remove();
}

/** A page in view shows its own banner. */
async function raise(push: Push): Promise<void> {
  if (!document.hidden) return events.emit('received', push);
  const notification = new Notification(push.title, {
    body: push.body,
    tag: push.id,
  });
  showing.add(notification);
  notification.onclose = () => showing.delete(notification);
  notification.onclick = () => {
    window.focus();
    notification.close();
    events.emit('opened', push);
  };
}

function raiseDue(): void {
  const now = serverNow();
  const due = planned.filter(push => push.at <= now);
  planned = planned.filter(push => push.at > now);
  due.forEach(raise);
}

/** A browser can't schedule, so the page keeps the list for as long as it is open. */
export const gateway: PushGateway = {
  permission,
  raise,
  onReceive: handler => listen('received', handler),
  onOpen: handler => listen('opened', handler),

  async register() {
    if ((await permission()) === 'unasked')
      await Notification.requestPermission();
    return (await permission()) === 'granted' ? installationToken() : null;
  },

  async schedule(pushes) {
    raiseDue();
    planned = pushes.filter(push => push.at > serverNow());
    ticker ??= setInterval(raiseDue, SECOND_MS);
  },

  async clear() {
    planned = [];
    showing.forEach(notification => notification.close());
  },
};
