import { bundled } from '../../src/lib/paths';

/** Before any test, so that no two processes build the bundle at once. */
export default async function buildFirst(): Promise<void> {
  await bundled('index');
}
