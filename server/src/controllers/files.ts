import type { Routing } from 'express-zod-api';

export const filesRouting: Routing = {};
