import express from 'express';
import expressStaticGzip from 'express-static-gzip';

/** Bundles and assets have a hash in their names, so a tablet keeps them for good. */
function setHeaders(response, path) {
  const hashed = /[.-][0-9a-f]{32}\./.test(path);
  response.set('Cache-Control', hashed ? 'public, max-age=31536000, immutable' : 'no-cache');
}

/** Serves the web build, compressed ahead of time. Every page of the app is its one HTML file. */
export function webAppRoutes(webRoot) {
  const isPage = (request) => !request.path.includes('.') && request.accepts(['json', 'html']) === 'html';
  return express
    .Router()
    .use(expressStaticGzip(webRoot, { serveStatic: { setHeaders } }))
    .get('/{*page}', (request, response, next) => {
      if (!isPage(request) && !request.path.startsWith('/join/')) return next();
      response.set('Cache-Control', 'no-cache').sendFile('index.html', { root: webRoot });
    });
}
