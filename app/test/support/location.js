// The platform's location service and task manager, under the real JavaScript of expo-location
// and expo-task-manager. Replies and refusals follow those packages' Swift and Kotlin sources.

const freshState = () => ({
  /** 'undetermined', 'denied', 'whileInUse' or 'always'. */
  permission: 'always',
  /** What the athlete picks when the system asks. */
  answer: 'always',
  precise: true,
  servicesOn: true,
  /** The system has stopped the updates although the task is still registered. */
  silenced: false,
  tasks: new Map(),
  watches: new Set(),
  taskListeners: new Set(),
  watchListeners: new Set(),
  running: new Map(),
  events: 0,
  /** Fixes that the task's native consumer has deferred. They die with the process. */
  deferred: [],
  lastReportedAt: null,
  /** Android started this process with no screen, so its consumer believes that it is in front. */
  headless: false,
  /** Android's notification: false, 'bound' to the consumer, or 'orphaned' by a restart. */
  service: false,
  /** Android 16 silently refuses background jobs once their quota is spent. */
  jobsLeft: Infinity,
  /** Android reports a permission that was refused once as `denied`, and will ask again. */
  asksAgain: false,
});

// The system outlives `jest.resetModules()`, which is how tests restart the app.
const state = (globalThis.locationState ??= freshState());

const onAndroid = () => require('react-native').Platform.OS === 'android';
const inForeground = () =>
  require('react-native').AppState.currentState !== 'background';
const granted = () => ['whileInUse', 'always'].includes(state.permission);

const reply = isGranted => ({
  status: isGranted
    ? 'granted'
    : state.permission === 'undetermined'
      ? 'undetermined'
      : 'denied',
  granted: isGranted,
  canAskAgain: state.permission !== 'denied' || state.asksAgain,
  expires: 'never',
});

function foregroundReply() {
  const scope = { always: 'always', whileInUse: 'whenInUse' }[state.permission];
  const android = state.precise ? 'fine' : 'coarse';
  const ios = state.precise ? 'full' : 'reduced';
  return {
    ...reply(granted()),
    ...(onAndroid()
      ? { android: { accuracy: granted() ? android : 'none' } }
      : { ios: { scope: scope ?? 'none', accuracy: ios } }),
  };
}

function assertUsable() {
  if (!onAndroid() && !state.servicesOn)
    throw new Error('Location services are disabled');
  if (!granted()) throw new Error('Not authorized to use location services');
}

function listen(listeners, listener) {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
}

const mockLocation = {
  addListener: (event, listener) =>
    listen(
      event === 'Expo.locationChanged' ? state.watchListeners : new Set(),
      listener,
    ),
  hasServicesEnabledAsync: async () => state.servicesOn,
  getForegroundPermissionsAsync: async () => foregroundReply(),
  getBackgroundPermissionsAsync: async () =>
    reply(state.permission === 'always'),
  async requestForegroundPermissionsAsync() {
    if (state.permission === 'undetermined' || state.asksAgain)
      state.permission = state.answer === 'denied' ? 'denied' : 'whileInUse';
    state.asksAgain = false;
    return foregroundReply();
  },
  async requestBackgroundPermissionsAsync() {
    if (granted() && state.answer === 'always') state.permission = 'always';
    return reply(state.permission === 'always');
  },
  async watchPositionImplAsync(watchId) {
    assertUsable();
    state.watches.add(watchId);
  },
  removeWatchAsync: async watchId => void state.watches.delete(watchId),
  hasStartedLocationUpdatesAsync: async name => state.tasks.has(name),
  async startLocationUpdatesAsync(name, options) {
    assertUsable();
    if (onAndroid() && options.foregroundService && !inForeground())
      throw new Error("Couldn't start the foreground service");
    if (
      onAndroid() &&
      !options.foregroundService &&
      state.permission !== 'always'
    )
      throw new Error('Not authorized to use background location services');
    state.tasks.set(name, options);
    state.silenced = false;
    if (onAndroid() && options.foregroundService) state.service = 'bound';
  },
  async stopLocationUpdatesAsync(name) {
    if (!state.tasks.delete(name)) throw new Error(`Task '${name}' not found`);
    if (state.service === 'bound') state.service = false;
    Object.assign(state, { deferred: [], lastReportedAt: null });
  },
};

const mockTaskManager = {
  __expo_module_name__: 'ExpoTaskManager',
  EVENT_NAME: 'TaskManager.executeTask',
  addListener: (_event, listener) => listen(state.taskListeners, listener),
  isAvailableAsync: async () => true,
  isTaskRegisteredAsync: async name => state.tasks.has(name),
  getTaskOptionsAsync: async name => state.tasks.get(name) ?? null,
  unregisterTaskAsync: async name => void state.tasks.delete(name),
  async notifyTaskFinishedAsync(_name, { eventId }) {
    state.running.get(eventId)?.();
    state.running.delete(eventId);
  },
};

/** Runs a defined task as the system does, and resolves when the app reports it finished. */
const runTask = (taskName, { data, error = null } = {}) =>
  new Promise(resolve => {
    const eventId = String(++state.events);
    if (!state.taskListeners.size) return resolve();
    state.running.set(eventId, resolve);
    for (const listener of state.taskListeners)
      listener({ data, error, executionInfo: { eventId, taskName } });
  });

/** An unknown altitude is 0 on Android, and has a negative accuracy on iOS. */
function toLocation({ t, lat, lon, altM, accuracyM }) {
  const unknown = onAndroid() ? 0 : -1;
  return {
    timestamp: onAndroid() ? t : t + 0.25,
    coords: {
      latitude: lat,
      longitude: lon,
      altitude: altM ?? 0,
      altitudeAccuracy: altM === null ? unknown : 4,
      accuracy: state.precise ? accuracyM : 2000,
      speed: unknown,
      heading: unknown,
    },
  };
}

/** What the native consumer passes on when the receiver gives it a fix. */
function consume(fix, { timeInterval, deferredUpdatesInterval }) {
  const previousAt = state.deferred.at(-1)?.t ?? state.lastReportedAt;
  if (onAndroid() && previousAt !== null)
    if (Math.abs(fix.t - previousAt) < timeInterval) return [];
  state.deferred.push(fix);
  const waitedMs = fix.t - (state.lastReportedAt ?? state.deferred[0].t);
  const defers = !inForeground() && !state.headless;
  if (defers && waitedMs < deferredUpdatesInterval) return [];

  // Android drops whatever is not newer than the last fix that it passed on.
  let newest = state.lastReportedAt ?? 0;
  const batch = state.deferred
    .splice(0)
    .filter(({ t }) => !onAndroid() || (t > newest && (newest = t)));
  if (!batch.length) return [];
  state.lastReportedAt = batch.at(-1).t;
  return onAndroid() && !inForeground() && state.jobsLeft-- <= 0 ? [] : batch;
}

const gps = {
  /** Changes anything in `freshState`. */
  set: settings => void Object.assign(state, settings),
  /** The options of the registered location task, if there is one. */
  taskOptions: () => [...state.tasks.values()][0],
  isWatched: () => state.watches.size > 0,
  deliveries: () => state.events,
  showsNotification: () => state.service !== false,
  isHeadless: () => state.headless,
  /** One fix from the receiver. Returns the batch that is now due to the task, if any. */
  sense(fix) {
    const options = gps.taskOptions();
    return options ? consume(fix, options) : [];
  },
  /** One batch of fixes, to whatever is listening. Resolves when the task has finished. */
  async deliver(fixes) {
    if (!granted() || !state.servicesOn || state.silenced) return;
    const locations = fixes.map(toLocation);
    for (const watchId of state.watches)
      for (const listener of state.watchListeners)
        locations.forEach(location => listener({ watchId, location }));
    for (const name of [...state.tasks.keys()])
      await runTask(name, { data: { locations } });
  },
  /** iOS reports trouble as an error with no data. */
  async fail(error) {
    for (const name of [...state.tasks.keys()]) await runTask(name, { error });
  },
  /** The process dies. The task's registration stays, and Android starts its service again. */
  kill() {
    gps.endRuntime();
    Object.assign(state, {
      deferred: [],
      lastReportedAt: null,
      headless: onAndroid(),
      service: state.service && 'orphaned',
    });
  },
  /** The JavaScript goes, and the process stays. */
  endRuntime() {
    state.taskListeners.clear();
    state.watchListeners.clear();
    state.watches.clear();
    state.running.clear();
  },
  /** A new install, with always-on precise location. */
  wipe: () => void Object.assign(state, freshState()),
};

// Background location needs a development build, and jest-expo poses as Expo Go.
jest.mock('expo/src/environment/ExpoGo', () => ({
  isRunningInExpoGo: () => false,
  getExpoGoProjectConfig: () => null,
}));
jest.mock('expo-location/build/ExpoLocation', () => ({
  __esModule: true,
  default: mockLocation,
}));
jest.mock('expo-task-manager/build/ExpoTaskManager', () => ({
  __esModule: true,
  default: mockTaskManager,
}));

module.exports = { gps, runTask };
