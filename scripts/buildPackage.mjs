// Builds what the installed command needs: the server as one bundle, and the browser app.
import { resolve } from 'node:path';
import { ROOT, run } from './shell.mjs';

// npm runs this for a pack and for an install from git, but also after an install in a checkout.
const { INIT_CWD = '', npm_command } = process.env;
if (
  ['install', 'ci'].includes(npm_command) &&
  resolve(INIT_CWD).startsWith(resolve(ROOT))
)
  process.exit();

for (const script of ['install', 'buildWeb', 'buildServer'])
  run(`node scripts/${script}.mjs`, { stdio: ['ignore', 2, 2] });
