import express, { Router } from 'express';

/** The browser build. Its own pages are `/` and `/app/...`, clear of the API's paths. */
export function webApp(webDir: string): Router {
  // These have a hash of their content in their names.
  const hashed = express.static(webDir, { immutable: true, maxAge: '1y' });
  return Router()
    .get(['/_expo/static/*file', '/assets/*file'], hashed)
    .get(['/', '/app', '/app/*page'], (_request, response) =>
      response.sendFile('index.html', { root: webDir }),
    )
    .get('/:file.:extension', express.static(webDir));
}
