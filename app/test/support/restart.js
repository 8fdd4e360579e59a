const { disk } = require('./sqlite');

/** Kills the app and launches it with no screens. Returns its new modules once the store is read. */
async function restartApp() {
  require('~/lib/sync/scheduler').stopRetrying();
  disk.kill();
  jest.resetModules();
  require('~/lib/i18n');
  const { store, persistor } = require('~/store');
  while (!persistor.getState().bootstrapped) await new Promise(setImmediate);
  return {
    store,
    persistor,
    ...require('~/lib/db'),
    ...require('~/lib/data/activities'),
    ...require('~/lib/data/activityWrites'),
    ...require('~/lib/data/commit'),
    ...require('~/lib/data/enrollments'),
    ...require('~/lib/data/records'),
    ...require('~/lib/recorder/segments'),
    ...require('~/lib/session/account'),
    ...require('~/lib/sync/scheduler'),
  };
}

module.exports = { restartApp };
