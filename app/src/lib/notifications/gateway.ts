import { SECOND_MS } from '@eqt/core/time';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { serverNow } from '../clock';
import { describeKind, KINDS } from './kinds';
import type { Permission, PlannedPush, Push, PushGateway } from './push';
import { installationToken } from './token';

// Without a handler, nothing shows while the app is in front.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

const pushIn = (
  request: Notifications.NotificationRequest,
): (Push & Partial<PlannedPush>) | undefined =>
  request.content.data?.push as Push | undefined;

async function submit(
  push: Push,
  trigger: Notifications.NotificationTriggerInput,
): Promise<void> {
  await Notifications.scheduleNotificationAsync({
    identifier: push.id,
    content: {
      title: push.title,
      body: push.body,
      sound: true,
      data: { push },
      // An athlete who sleeps between windows has Sleep Focus on.
      ...(push.kind === 'windows' && { interruptionLevel: 'timeSensitive' }),
    },
    trigger,
  });
}

async function permission(): Promise<Permission> {
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  return granted ? 'granted' : canAskAgain ? 'unasked' : 'refused';
}

/** Android asks for permission only once a channel exists. */
async function createChannels(): Promise<void> {
  const { HIGH, DEFAULT } = Notifications.AndroidImportance;
  for (const kind of KINDS) {
    await Notifications.setNotificationChannelAsync(kind, {
      ...describeKind(kind),
      importance: kind === 'windows' ? HIGH : DEFAULT,
      // Do Not Disturb lets alarms through.
      ...(kind === 'windows' && {
        audioAttributes: { usage: Notifications.AndroidAudioUsage.ALARM },
      }),
    });
  }
}

export const gateway: PushGateway = {
  permission,

  async register() {
    if (Platform.OS === 'android') await createChannels();
    if ((await permission()) === 'unasked')
      await Notifications.requestPermissionsAsync();
    return (await permission()) === 'granted' ? installationToken() : null;
  },

  onReceive(handler) {
    const subscription = Notifications.addNotificationReceivedListener(
      ({ request }) => {
        const push = pushIn(request);
        if (push) handler(push);
      },
    );
    return () => subscription.remove();
  },

  onOpen(handler) {
    function open(response: Notifications.NotificationResponse | null): void {
      const push = response && pushIn(response.notification.request);
      if (!push) return;
      Notifications.clearLastNotificationResponse();
      handler(push);
    }
    // The tap that launched the app came before anyone listened.
    open(Notifications.getLastNotificationResponse());
    const subscription =
      Notifications.addNotificationResponseReceivedListener(open);
    return () => subscription.remove();
  },

  raise: push =>
    submit(push, Platform.OS === 'android' ? { channelId: push.kind } : null),

  async schedule(pushes) {
    for (const request of await Notifications.getAllScheduledNotificationsAsync()) {
      // One that is due stays, since Android may be late with it.
      const ahead = (pushIn(request)?.at ?? 0) > serverNow();
      if (ahead && !pushes.some(({ id }) => id === request.identifier)) {
        await Notifications.cancelScheduledNotificationAsync(
          request.identifier,
        );
      }
    }
    for (const push of pushes) {
      // An interval is right even when the phone's clock is not.
      await submit(push, {
        type: Notifications.SchedulableTriggerInputTypes.TIME_INTERVAL,
        seconds: Math.max(1, Math.ceil((push.at - serverNow()) / SECOND_MS)),
        channelId: push.kind,
      });
    }
  },

  async clear() {
    await Notifications.cancelAllScheduledNotificationsAsync();
    await Notifications.dismissAllNotificationsAsync();
  },
};
