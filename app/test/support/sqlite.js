// expo-sqlite's native module, replaced by better-sqlite3 on real files. Everything above it
// (expo-sqlite's JavaScript, the app's queue and its SQL) runs as it does on a phone.
const {
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  writeFileSync,
} = require('node:fs');
const { tmpdir } = require('node:os');
const { join } = require('node:path');

// The disk outlives `jest.resetModules()`, which is how tests restart the app.
const state = (globalThis.diskState ??= createState());

function createState() {
  const directory = mkdtempSync(join(tmpdir(), 'eqt-phone-'));
  afterAll(() => {
    disk.kill();
    rmSync(directory, { recursive: true });
  });
  return {
    Database: require('better-sqlite3'),
    directory,
    connections: new Set(),
    full: false,
    fuse: null,
    commits: 0,
  };
}

const disk = {
  /** Every write fails, and ends its transaction, until `free()`. */
  fill() {
    state.full = true;
  },
  free() {
    state.full = false;
  },
  /** The process dies: uncommitted work is lost, and its calls never return. */
  kill() {
    state.connections.forEach(connection => connection.close());
    state.connections.clear();
    state.fuse = null;
  },
  /** Android closes the connections under JavaScript that goes on running. */
  closeUnderApp() {
    state.connections.forEach(connection => {
      connection.close();
      connection.closedUnderApp = true;
    });
    state.connections.clear();
  },
  /** Those that wrote something. Each is a flush on a phone, whose SQLite is fully synchronous. */
  commits: () => state.commits,
  /** Lets `calls` more native calls through, and resolves when the next one kills the process. */
  killAfter: calls =>
    new Promise(resolve => {
      state.fuse = { calls, resolve };
    }),
  /** Copies the files, which no process may have open. Returns the function that puts them back. */
  backUp() {
    const files = readdirSync(state.directory)
      .map(name => join(state.directory, name))
      .map(path => [path, readFileSync(path)]);
    return () => {
      disk.wipe();
      for (const [path, bytes] of files)
        writeFileSync(path, bytes, { flush: true });
    };
  },
  /** A new install. Modules that hold an open database have to be loaded again. */
  wipe() {
    disk.kill();
    disk.free();
    for (const name of readdirSync(state.directory))
      rmSync(join(state.directory, name));
  },
};

const WRITE = /\b(insert|update|delete|replace|create|alter|drop)\b/i;

class NativeDatabase {
  constructor(path) {
    this.path = path;
  }

  async call(work) {
    if (state.fuse && state.fuse.calls-- === 0) {
      state.fuse.resolve();
      disk.kill();
    }
    if (this.connection.closedUnderApp)
      throw new Error('Access to closed resource');
    if (!this.connection.open) return new Promise(() => {});
    try {
      return work(this.connection);
    } catch (error) {
      // The addon's errors belong to the realm of whichever test file loaded it first.
      throw new Error(error.message);
    }
  }

  admit(source) {
    if (source === 'COMMIT' && this.wrote) state.commits++;
    const writes = WRITE.test(source);
    this.wrote = writes || (this.wrote && this.connection.inTransaction);
    if (!state.full || !writes) return;
    if (this.connection.inTransaction) this.connection.exec('ROLLBACK');
    throw new Error('Error code 13: database or disk is full');
  }

  async initAsync() {
    this.connection = new state.Database(this.path);
    // SQLite's own default, which better-sqlite3 changes and phones do not.
    this.connection.pragma('foreign_keys = OFF');
    state.connections.add(this.connection);
  }

  isInTransactionAsync = () =>
    this.call(connection => connection.inTransaction);

  closeAsync = () => this.call(connection => void connection.close());

  execAsync = source =>
    this.call(connection => {
      this.admit(source);
      connection.exec(source);
    });

  prepareAsync = (statement, source) =>
    this.call(connection => {
      statement.prepared = connection.prepare(source);
    });
}

/** better-sqlite3 takes `?` as a list, and `?1` or `$name` as an object without the prefixes. */
function bindings(source, values, positional) {
  const entries = Object.entries(values);
  if (positional && !/\?\d/.test(source))
    return entries.map(([, value]) => value);
  return Object.fromEntries(
    entries.map(([key, value]) => [
      positional ? Number(key) + 1 : key.slice(1),
      value,
    ]),
  );
}

class NativeStatement {
  rows = [];
  columns = [];

  runAsync = (database, primitives, blobs, positional) =>
    database.call(() => {
      const { prepared } = this;
      database.admit(prepared.source);
      const values = bindings(
        prepared.source,
        { ...primitives, ...blobs },
        positional,
      );
      if (prepared.reader) {
        this.columns = prepared.columns().map(column => column.name);
        this.rows = [...prepared.raw().all(values)];
        const changes = prepared.readonly ? 0 : this.rows.length;
        return { changes, firstRowValues: this.rows.shift() ?? [] };
      }
      const { changes, lastInsertRowid } = prepared.run(values);
      return { changes, lastInsertRowId: lastInsertRowid, firstRowValues: [] };
    });

  stepAsync = async () => this.rows.shift() ?? null;
  getAllAsync = async () => this.rows.splice(0);
  finalizeAsync = async () => {};

  getColumnNamesAsync = async () => this.columns;
}

const mockNativeModule = {
  NativeDatabase,
  NativeStatement,
  defaultDatabaseDirectory: state.directory,
  ensureDatabasePathExistsAsync: async () => {},
};

jest.mock('../../../node_modules/expo-sqlite/build/ExpoSQLite', () => ({
  __esModule: true,
  default: mockNativeModule,
}));
jest.mock('expo/devtools', () => ({
  getDevToolsPluginClientAsync: async () => ({ addMessageListener() {} }),
}));

module.exports = { disk };
