import express, { Router, type Express } from 'express';
import { notFound } from './failure';
import { errorHandler } from './http/errors';
import { routes } from './routes';
import type { Services } from './services';

const verbs = { GET: 'get', POST: 'post', PUT: 'put', PATCH: 'patch', DELETE: 'delete' } as const;

function apiRouter(services: Services): Router {
  const router = Router();
  router.use(express.json({ limit: '2mb' }));
  for (const { endpoint, serve } of routes) {
    router[verbs[endpoint.method]](endpoint.path, async (request, response) => {
      response.setHeader('Cache-Control', 'no-store');
      const reply = await serve(services, { request, response });
      if (!endpoint.produces) response.json(reply);
    });
  }
  router.use(() => {
    throw notFound('Route');
  });
  return router.use(errorHandler(services.log));
}

export function createApp(services: Services): Express {
  return express().disable('etag').disable('x-powered-by').use('/api', apiRouter(services));
}
