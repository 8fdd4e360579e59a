import { tsImport } from 'tsx/esm/api';

export default (await tsImport('./finder.ts', import.meta.url)).default;
