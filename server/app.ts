import compression from 'compression';
import cors from 'cors';
import express, { Router, type Express } from 'express';
import { notFound } from './failure';
import { callLog } from './http/call-log';
import { errorHandler } from './http/errors';
import { openApiDocument } from './http/openapi';
import { securityHeaders } from './http/security-headers';
import { webApp } from './http/web-app';
import { webFolder } from './paths';
import { routes } from './routes';
import type { Services } from './services';

const verbs = { GET: 'get', POST: 'post', PUT: 'put', PATCH: 'patch', DELETE: 'delete' } as const;
const compress = compression({ threshold: '16kb', level: 3 });
const areaOf = ({ path }: { path: string }) => path.split('/')[1];

function apiRouter(services: Services): Router {
  const router = Router();
  // Callers prove themselves with a token and never a cookie, so any origin may call.
  router.use(cors({ exposedHeaders: 'Content-Disposition', maxAge: 7200 }));
  router.use(callLog(services.log), express.json({ limit: '2mb' }));

  let document: object | undefined;
  router.get('/openapi.json', compress, (_request, response) => {
    response.json((document ??= openApiDocument(routes.map(({ endpoint }) => endpoint))));
  });
  // Express tries routes in turn, so each first segment has a short list of its own.
  const areas = new Map<string | undefined, Router>();
  for (const { endpoint, serve } of routes) {
    const area = areas.get(areaOf(endpoint)) ?? Router();
    areas.set(areaOf(endpoint), area);
    const first = endpoint.method === 'GET' ? [compress] : [];
    area[verbs[endpoint.method]](endpoint.path, ...first, async (request, response) => {
      response.setHeader('Cache-Control', 'no-store');
      const reply = await serve(services, { request, response });
      if (!endpoint.produces) response.json(reply);
    });
  }
  router.use((request, response, next) => {
    const area = areas.get(areaOf(request));
    return area ? area(request, response, next) : next();
  });
  return router.use(() => {
    throw notFound('Route');
  });
}

export function createApp(services: Services): Express {
  return express()
    .disable('etag')
    .disable('x-powered-by')
    .set('trust proxy', services.settings.trustProxy)
    .use(securityHeaders)
    .use('/api', apiRouter(services))
    .use(webApp(webFolder))
    .use(errorHandler(services.log));
}
