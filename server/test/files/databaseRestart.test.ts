import { stravaArchive } from '@eqt/utils/files/archive';
import { sendFile } from '@eqt/utils/files/drive';
import { startCluster } from '@eqt/utils/postgres/cluster';
import { expect, onTestFinished, test } from 'vitest';
import { ok } from '../support/client';
import { startTestServer } from '../support/server';
import { removeFolder, tempFolder } from '../support/storage';
import { HOUR, row, START } from './support';

test.runIf(process.env.TEST_DATABASE_URL)(
  'an upload outlasts a restart of PostgreSQL, and each activity comes in once',
  async () => {
    const [cluster, DATA_DIR] = [await startCluster(), await tempFolder()];
    const storage = { env: { DATA_DIR, DATABASE_URL: cluster.url } };
    const env = { LOG_LEVEL: 'silent' };
    const server = await startTestServer({ storage, env, clock: Date });
    onTestFinished(async () => {
      await server.close();
      await Promise.all([cluster.remove(), removeFolder(DATA_DIR)]);
    });
    const ann = await server.signUp();
    const rows = Array.from({ length: 2000 }, (_, n) =>
      row(n, { startMs: START - n * 5 * HOUR }),
    );
    const { id } = await ok(sendFile(ann, 'a.zip', stravaArchive(rows)));
    const report = async () => (await ann.get(`/imports/${id}`)).body;
    const patiently = { timeout: 60_000, interval: 20 };

    await expect
      .poll(async () => (await report()).imported, patiently)
      .toBeGreaterThan(0);
    expect((await report()).state).toBe('running');
    await cluster.crashAndRestart(3000);
    await expect
      .poll(report, patiently)
      .toMatchObject({ state: 'done', imported: 2000, duplicates: 0 });
  },
);
