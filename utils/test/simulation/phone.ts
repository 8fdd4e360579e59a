import { sessionSchema } from '@eqt/core/api/accounts';
import { configureStore } from '@reduxjs/toolkit';
import BetterSqlite from 'better-sqlite3';
import { createSend } from '~/lib/api/send';
import { acceptRows } from '~/lib/data/originals';
import { createDatabase } from '~/lib/db/database';
import { MIGRATIONS } from '~/lib/db/migrations';
import '~/lib/i18n';
import { syncRound } from '~/lib/sync/round';
import { rootReducer } from '~/store/reducer';
import { signedIn } from '~/store/session';

/** The app's own data layer and queue over real SQLite, in a process that can die between any two statements. */
export class Phone {
  disk = new BetterSqlite(':memory:');
  fuse = Infinity;

  constructor(http, credentials) {
    Object.assign(this, { http, credentials });
  }

  async signIn(mode = 'signIn') {
    const call = {
      method: 'POST',
      path: '/auth/email',
      body: { mode, ...this.credentials },
    };
    this.session = await createSend(this.http)(call, sessionSchema);
    this.accountId = this.session.profile.id;
    this.launch();
    await this.database.transact(sql =>
      acceptRows(sql, this.accountId, 'profile', [this.session.profile]),
    );
  }

  /** Starts with the worst that redux-persist can leave: an empty queue. */
  launch() {
    if (this.disk.inTransaction) this.disk.exec('ROLLBACK');
    this.fuse = Infinity;
    this.store = configureStore({ reducer: rootReducer });
    this.store.dispatch(signedIn(this.session.profile));
    const mortal =
      statement =>
      async (source, ...params) => {
        if (this.fuse-- > 0) return statement(source, params);
        this.die();
        return new Promise(() => {});
      };
    const sql = {
      execAsync: mortal(source => void this.disk.exec(source)),
      runAsync: mortal((source, params) =>
        this.disk.prepare(source).run(params),
      ),
      getAllAsync: mortal((source, params) =>
        this.disk.prepare(source).all(params),
      ),
      getFirstAsync: mortal(
        (source, params) => this.disk.prepare(source).get(params) ?? null,
      ),
    };
    this.database = createDatabase(async () => sql, MIGRATIONS);
  }

  /** Says whether the work ended before the kill, which comes after so many statements. */
  async survives(statements, work) {
    this.fuse = statements;
    const death = new Promise(resolve => (this.die = () => resolve(false)));
    try {
      const alive = await Promise.race([work().then(() => true), death]);
      if (!alive) this.launch();
      return alive;
    } finally {
      this.fuse = Infinity;
    }
  }

  run = (work, ...args) =>
    this.database.transact(sql => work(sql, this.accountId, ...args));

  send = (...args) => createSend(this.http, this.session.token)(...args);

  sync = () => syncRound(this);
}
