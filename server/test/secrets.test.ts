import { expect, test } from 'vitest';
import { createSecrets } from '../src/lib/secrets';

test('a sealed token opens only whole, and only with its key', async () => {
  const secrets = createSecrets('generated');
  const sealed = await secrets.seal('tökén');
  expect(await secrets.open(sealed)).toBe('tökén');
  await expect(createSecrets('another').open(sealed)).rejects.toThrow();
  await expect(secrets.open(sealed.replace('..', '..A'))).rejects.toThrow();
});

test('setting SECRET_KEY keeps older tokens readable, and newer ones need it', async () => {
  const [before, after] = [
    createSecrets('generated'),
    createSecrets('generated', 'chosen'),
  ];
  expect(await after.open(await before.seal('old'))).toBe('old');
  await expect(before.open(await after.seal('new'))).rejects.toThrow();
});
