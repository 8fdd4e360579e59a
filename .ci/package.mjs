// Packs the checkout and a git URL, installs the command from each elsewhere, and uses it.
import assert from 'node:assert/strict';
import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import {
  mkdirSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { pathToFileURL } from 'node:url';
import { ROOT } from '../scripts/shell.mjs';

const { version } = JSON.parse(
  readFileSync(join(ROOT, 'package.json'), 'utf8'),
);
const temp = mkdtempSync(join(tmpdir(), 'eqt-package-'));
const output = (program, args, cwd) =>
  execFileSync(program, args, {
    cwd,
    encoding: 'utf8',
    stdio: ['ignore', 'pipe', 'inherit'],
  });

const point = second =>
  `<trkpt lat="${46 + second * 3e-5}" lon="7"><time>${new Date(1.75e12 + second * 1000).toISOString()}</time></trkpt>`;
const GPX = `<gpx><trk><type>running</type><trkseg>${Array.from({ length: 300 }, (_, second) => point(second)).join('')}</trkseg></trk></gpx>`;

async function useServer(url) {
  assert.match(await (await fetch(url)).text(), /<title>Endurance Quest/);
  const { token } = await (
    await fetch(`${url}/auth/email`, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify({
        mode: 'signUp',
        email: 'ada@example.com',
        password: 'a long password',
      }),
    })
  ).json();
  const call = async (path, init) =>
    (
      await fetch(url + path, {
        headers: { authorization: `Bearer ${token}` },
        ...init,
      })
    ).json();
  assert.equal((await call('/places?q=tromso')).places[0].name, 'Tromsø');
  assert.ok((await call('/openapi.json')).paths['/sync']);

  const body = new FormData();
  body.append('file', new Blob([GPX]), 'run.gpx');
  const { id } = await call('/imports/file', { method: 'POST', body });
  for (
    let tries = 0;
    tries < 200 && (await call(`/imports/${id}`)).state === 'running';
    tries++
  )
    await sleep(100);
  assert.equal((await call(`/imports/${id}`)).imported, 1);
}

async function check(name, ...source) {
  const prefix = join(temp, name);
  mkdirSync(prefix);
  const npm = (...args) =>
    output(
      'npm',
      [...args, '--prefer-offline', '--no-audit', '--no-fund'],
      ROOT,
    );
  const [{ filename }] = JSON.parse(
    npm('pack', '--json', '--pack-destination', prefix, ...source),
  );
  npm('install', '--global', '--prefix', prefix, join(prefix, filename));
  const command = join(prefix, 'bin/endurance-quest-tracker');
  assert.equal(output(command, ['--version'], prefix).trim(), version);
  assert.match(output(command, ['--help'], prefix), /DATA_DIR/);

  const HOME = join(prefix, 'home');
  const server = spawn(command, {
    cwd: prefix,
    env: { PATH: process.env.PATH, HOME, PORT: '0', LOG_LEVEL: 'error' },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(server, 'exit');
  try {
    const [line] = await Promise.race([once(server.stdout, 'data'), exited]);
    await useServer(/http:\S+/.exec(line)[0]);
  } finally {
    server.kill();
  }
  assert.deepEqual(await exited, [0, null]);
  assert.ok(
    readdirSync(HOME, { recursive: true }).some(path =>
      path.endsWith('PG_VERSION'),
    ),
    'the data is kept in the home folder',
  );
  console.log(
    `Installed from ${name}: the command serves the API and the app.`,
  );
}

try {
  await check('checkout');
  await check(
    'git',
    `git+${pathToFileURL(ROOT)}#${output('git', ['rev-parse', 'HEAD'], ROOT).trim()}`,
  );
} finally {
  rmSync(temp, { recursive: true });
}
