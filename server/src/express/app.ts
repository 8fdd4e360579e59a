import compression from 'compression';
import express, {
  type ErrorRequestHandler,
  type Express,
  type RequestHandler,
} from 'express';
import { attachRouting, createConfig, Documentation } from 'express-zod-api';
import type { Logger } from '../lib/logger';
import { VERSION } from '../lib/paths';
import type { Services } from '../lib/services';
import { requireJsonBody } from '../middleware/json';
import { BODY_LIMIT_MB, sendError } from './errors';
import { plainJson } from './factories';
import { securityHeaders } from './headers';
import { describedRouting, routing } from './routing';
import { webApp } from './web';

/** A reply that fits TCP's first flight arrives no sooner for being compressed. */
const COMPRESS_FROM = '12kb';

export type Extras = {
  /** The folder of the browser build. Without it, only the API is served. */
  webDir?: string;
  /** Mounted ahead of the app and the API, with JSON bodies already parsed. */
  router?: RequestHandler;
};

/** The route's pattern, never the address: queries hold codes, cursors and places. */
const logRequests =
  (logger: Logger): RequestHandler =>
  (request, response, next) => {
    const began = performance.now();
    response.once('finish', () => {
      const status = response.statusCode;
      const ms = Math.round(performance.now() - began);
      logger[status < 400 ? 'debug' : 'info'](
        { method: request.method, route: request.route?.path, status, ms },
        'Answered',
      );
    });
    next();
  };

const neverCache: RequestHandler = (_request, response, next) => {
  response.setHeader('Cache-Control', 'no-store');
  next();
};

const onError: ErrorRequestHandler = (error, request, response, _next) =>
  sendError(error, request, response);

export function createApp(
  services: Services,
  { webDir, router }: Extras,
): Express {
  const { settings, logger, publicUrl } = services;
  const app = express()
    .disable('etag')
    .set('trust proxy', settings.TRUST_PROXY);
  app.locals.services = services;

  app.use(
    logRequests(logger),
    securityHeaders(publicUrl),
    compression({ threshold: COMPRESS_FROM }),
  );
  app.use(express.json({ limit: `${BODY_LIMIT_MB}mb` }));
  if (router) app.use(router);
  if (webDir) app.use(webApp(webDir));
  app.use(neverCache, requireJsonBody);

  const config = createConfig({
    app,
    cors: false,
    startupLogo: false,
    accessLogger: null,
    errorHandler: plainJson,
    logger,
  });
  let openApi: string | undefined;
  app.get('/openapi.json', (_request, response) => {
    openApi ??= new Documentation({
      routing: describedRouting(),
      config,
      title: 'Endurance Quest Tracker',
      version: VERSION,
      serverUrl: publicUrl,
      hasHeadMethod: false,
      composition: 'components',
    }).getSpecAsJson();
    response.type('json').send(openApi);
  });

  const { notFoundHandler } = attachRouting(config, routing);
  return app.use(notFoundHandler, onError);
}
