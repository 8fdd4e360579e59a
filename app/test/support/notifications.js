// The platform's notification centre, under the real JavaScript of expo-notifications, and its
// scheduler of background work. Both outlive `jest.resetModules()`, a restart.

const freshState = () => ({
  /** 'undetermined', 'granted' or 'denied'. */
  permission: 'undetermined',
  /** What the athlete picks when the system asks. */
  answer: 'granted',
  prompts: 0,
  channels: new Set(),
  pending: new Map(),
  /** Every request that was shown, repeats included. */
  shown: [],
  lastResponse: null,
  backgroundTasks: new Set(),
});

const state = (globalThis.notificationState ??= freshState());
const listeners = (globalThis.notificationListeners ??= new Set());

const onAndroid = () => require('react-native').Platform.OS === 'android';

const emit = (name, payload) =>
  [...listeners].forEach(
    ({ event, listener }) => event === name && listener(payload),
  );

const permissionReply = () => ({
  status: state.permission,
  granted: state.permission === 'granted',
  canAskAgain: state.permission !== 'denied',
  expires: 'never',
});

const mockCentre = {
  __expo_module_name__: 'ExpoNotifications',
  addListener(event, listener) {
    const entry = { event, listener };
    listeners.add(entry);
    return { remove: () => listeners.delete(entry) };
  },
  getRegistrationInfoAsync: async () => null,
  getPermissionsAsync: async () => permissionReply(),
  async requestPermissionsAsync() {
    if (
      state.permission === 'undetermined' &&
      (!onAndroid() || state.channels.size)
    ) {
      state.prompts++;
      state.permission = state.answer;
    }
    return permissionReply();
  },
  setNotificationChannelAsync: async id => void state.channels.add(id),
  async scheduleNotificationAsync(identifier, content, trigger) {
    const request = JSON.parse(
      JSON.stringify({ identifier, content, trigger }),
    );
    if (onAndroid() && !state.channels.has(trigger?.channelId))
      throw new Error('No such channel');
    if (trigger?.type === 'timeInterval') {
      if (trigger.seconds <= 0)
        throw new Error('time interval must be greater than 0');
      state.pending.set(identifier, request);
    } else {
      state.shown.push(request);
      emit('onDidReceiveNotification', { request });
    }
    return identifier;
  },
  getAllScheduledNotificationsAsync: async () => [...state.pending.values()],
  cancelScheduledNotificationAsync: async id => void state.pending.delete(id),
  cancelAllScheduledNotificationsAsync: async () => state.pending.clear(),
  dismissAllNotificationsAsync: async () => void (state.shown = []),
  getLastNotificationResponse: () => state.lastResponse,
  clearLastNotificationResponse: () => void (state.lastResponse = null),
  emit() {},
};

for (const name of [
  'NotificationChannelGroupManager',
  'NotificationChannelManager',
  'NotificationPermissionsModule',
  'NotificationPresenterModule',
  'NotificationScheduler',
  'NotificationsEmitterModule',
  'ServerRegistrationModule',
]) {
  jest.doMock(`expo-notifications/build/${name}`, () => ({
    __esModule: true,
    default: mockCentre,
  }));
}

const mockTasks = () => state.backgroundTasks;
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: async name => void mockTasks().add(name),
  unregisterTaskAsync: async name => void mockTasks().delete(name),
}));

const centre = Object.assign(state, {
  titles: () => state.shown.map(({ content }) => content.title),
  tap(request) {
    state.lastResponse = { notification: { request } };
    emit('onDidReceiveNotificationResponse', state.lastResponse);
  },
  /** A new install, which has not been asked yet. */
  wipe: () => void Object.assign(state, freshState()),
});

module.exports = { centre };
