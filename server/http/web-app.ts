import { extname } from 'node:path';
import { Router } from 'express';
import staticFiles from 'express-static-gzip';

const NAMED_BY_CONTENT = /[.-][0-9a-f]{32}[.@][^/\\]+$/;

/** Serves the web build, from the copies that were compressed when it was built. */
export function webApp(folder: string) {
  const files = staticFiles(folder, {
    enableBrotli: true,
    orderPreference: ['br'],
    serveStatic: {
      setHeaders: (response, file) =>
        response.setHeader(
          'Cache-Control',
          NAMED_BY_CONTENT.test(file) ? 'public, max-age=31536000, immutable' : 'no-cache',
        ),
    },
  });
  return Router().use((request, _response, next) => {
    // Any address that names no file is a screen, which the app itself finds.
    if (!extname(request.path)) request.url = '/index.html';
    next();
  }, files);
}
