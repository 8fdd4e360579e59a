// A worker thread doesn't inherit the TypeScript loader. The bundle starts worker.ts directly.
import { register } from 'tsx/esm/api';

register();
await import('./worker.ts');
