import type { RequestHandler } from 'express';
import helmet from 'helmet';

/** What would break plain HTTP on a local network is sent only by a server with an https address. */
export function securityHeaders(publicUrl: string): RequestHandler {
  const secure = publicUrl.startsWith('https:');
  return helmet({
    contentSecurityPolicy: {
      directives: {
        // SQLite in the browser is WebAssembly in a worker.
        scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
        workerSrc: ["'self'", 'blob:'],
        // react-native-web writes its styles inline.
        styleSrc: ["'self'", "'unsafe-inline'"],
        fontSrc: ["'self'", 'data:'],
        imgSrc: ["'self'", 'data:', 'blob:'],
        connectSrc: ["'self'", 'data:', 'blob:'],
        upgradeInsecureRequests: secure ? [] : null,
      },
    },
    strictTransportSecurity: secure && { includeSubDomains: false },
    // It would cut the Strava pop-up off from the window that opened it.
    crossOriginOpenerPolicy: false,
    originAgentCluster: secure,
  });
}
