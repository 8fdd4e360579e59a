// A phone with no screens, whose app process can be killed and started again.
import { speaker } from '../support/audio';
import { clock } from '../support/clock';
import { gps } from '../support/location';
import { disk } from '../support/sqlite';
import { START } from './fixes';

export const ATHLETE = '11111111-1111-4111-8111-111111111111';

// They hold nothing that a kill would clear, and are slow to load again.
const KEPT = [
  'react',
  'react-native',
  'expo',
  'expo-modules-core',
  'expo-constants',
  'expo-crypto',
  'expo-sqlite',
  'i18next',
  'zod',
];
for (const name of KEPT) {
  const loaded = require(name);
  jest.doMock(name, () => loaded);
}

let now = START;
let modules;

/** The running process's modules. It starts as the system starts it: by loading the task. */
export function app() {
  if (modules) return modules;
  require('~/lib/locationTask');
  return (modules = {
    ...require('~/lib/db'),
    ...require('~/lib/data/activities'),
    ...require('~/lib/recorder/controls'),
    ...require('~/lib/recorder/finish'),
    ...require('~/lib/recorder/live'),
    ...require('~/lib/recorder/recovery'),
  });
}

function endRuntime() {
  disk.kill();
  gps.endRuntime();
  speaker.endRuntime();
  const { currentState } = require('react-native').AppState;
  jest.resetModules();
  require('react-native').AppState.currentState = currentState;
  modules = undefined;
}

export const phone = {
  /** Moves the clock to so many seconds after START. */
  at(second) {
    now = START + second * 1000;
  },
  /** The process ends with no warning. */
  kill() {
    gps.kill();
    endRuntime();
  },
  install() {
    phone.kill();
    disk.wipe();
    gps.wipe();
    clock.errorMs = 0;
    phone.at(0);
    phone.unlock();
    Date.now = () => now;
  },
  lock() {
    require('react-native').AppState.currentState = 'background';
  },
  unlock() {
    require('react-native').AppState.currentState = 'active';
  },
  /** The athlete brings the app to the front. */
  open(accountId = ATHLETE) {
    phone.unlock();
    gps.set({ headless: false });
    return app().reconcileRecording(accountId);
  },
  start: (sport = 'run', accountId = ATHLETE) =>
    app().startRecording(accountId, sport),
  /** One batch. The clock follows its newest fix, and never goes back. */
  deliver(fixes) {
    app();
    now = Math.max(now, ...fixes.map(fix => fix.t));
    return gps.deliver(fixes);
  },
  async move(fixes, batchSize = 5) {
    for (let i = 0; i < fixes.length; i += batchSize)
      await phone.deliver(fixes.slice(i, i + batchSize));
  },
  /**
   * Fixes one by one, through the system's own batching. With no screen, Android ends the runtime
   * after a delivery. With `datedByPhone`, fixes carry the phone's time instead of the satellites'.
   */
  async carry(fixes, { datedByPhone = false } = {}) {
    for (const fix of fixes) {
      now = fix.t;
      const batch = gps.sense({
        ...fix,
        t: fix.t + (datedByPhone ? clock.errorMs : 0),
      });
      if (!batch.length) continue;
      app();
      await gps.deliver(batch);
      if (gps.isHeadless()) endRuntime();
    }
  },
  live: () => app().getLive(),
  query: (work, ...args) => app().transact(sql => work(sql, ATHLETE, ...args)),
  async finish(ending = undefined) {
    return phone.query(app().getActivity, await app().finishRecording(ending));
  },
  async storedTimes() {
    const rows = await app().read(sql =>
      sql.getAllAsync('SELECT t FROM recording_fixes ORDER BY t'),
    );
    return rows.map(row => row.t);
  },
};

const realNow = Date.now;
beforeEach(phone.install);
afterAll(() => {
  Date.now = realNow;
});
