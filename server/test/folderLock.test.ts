import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdir, readFile, utimes, writeFile } from 'node:fs/promises';
import { expect, onTestFinished, test } from 'vitest';
import { lockFolder } from '../src/lib/db/folderLock';
import { removeFolder, tempFolder } from './support/storage';

/** A folder whose holder has no heartbeat. */
async function lastHeldBy(fields) {
  const folder = await tempFolder();
  onTestFinished(() => removeFolder(folder));
  const unlock = await lockFolder(folder);
  const holder = JSON.parse(await readFile(`${folder}/holder.json`, 'utf8'));
  await unlock();
  await writeFile(
    `${folder}/holder.json`,
    JSON.stringify({ ...holder, ...fields }),
  );
  return folder;
}

/** A process that is asleep, and a child of it that has ended but is never reaped. */
async function sleeperWithZombie() {
  const sleeper = spawn('sh', ['-c', 'sleep 0.2 & echo $!; exec sleep 100']);
  onTestFinished(() => void sleeper.kill());
  const [line] = await once(sleeper.stdout, 'data');
  return { alive: sleeper.pid, zombie: Number(line) };
}

test.runIf(process.platform === 'linux')(
  'a suspended holder keeps the folder; a dead one, or one from before a reboot, does not',
  async () => {
    const { alive, zombie } = await sleeperWithZombie();
    await expect(lockFolder(await lastHeldBy({ pid: alive }))).rejects.toThrow(
      'Another server is using',
    );

    await expect
      .poll(() => readFile(`/proc/${zombie}/status`, 'utf8'), {
        timeout: 30_000,
      })
      .toContain('zombie');
    for (const holder of [{ pid: zombie }, { pid: alive, bootedAt: 0 }]) {
      const unlock = await lockFolder(await lastHeldBy(holder));
      await unlock();
    }
  },
);

test('a crash is recovered from when the clock comes back ten minutes behind', async () => {
  const folder = await lastHeldBy({ bootedAt: 0 });
  const ahead = new Date(Date.now() + 600_000);
  await mkdir(`${folder}/lock`);
  await utimes(`${folder}/lock`, ahead, ahead);
  await expect(
    lockFolder(folder).then(unlock => unlock()),
  ).resolves.toBeUndefined();
});
