import type { Routing } from 'express-zod-api';

export const expeditionsRouting: Routing = {};
