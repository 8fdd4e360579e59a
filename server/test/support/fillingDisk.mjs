// The real command, on a disk that is full while the file named by FULL_WHILE exists.
import fs from 'node:fs';
import { syncBuiltinESMExports } from 'node:module';

const { writeSync } = fs;
fs.writeSync = (fd, ...rest) => {
  if (fd > 2 && fs.existsSync(process.env.FULL_WHILE))
    throw Object.assign(new Error('no space left on device'), {
      code: 'ENOSPC',
    });
  return writeSync(fd, ...rest);
};
syncBuiltinESMExports();
await import('../../dist/bin/index.js');
