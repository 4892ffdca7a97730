import type { RequestHandler } from 'express';
import type { Logger } from 'pino';

const SLOW_MS = 1000;

/**
 * Logs refused and slow calls, and at the debug level every call. Only the declared route is
 * named: a real address, header or body can hold a token or a salary.
 */
export const callLog =
  (log: Logger): RequestHandler =>
  (request, response, next) => {
    const started = performance.now();
    response.on('finish', () => {
      const ms = Math.round(performance.now() - started);
      const status = response.statusCode;
      const level = status >= 400 || ms >= SLOW_MS ? 'info' : 'debug';
      if (!log.isLevelEnabled(level)) return;
      const route = (request.route as { path: string } | undefined)?.path;
      log[level]({ method: request.method, route, status, ms, client: request.ip }, 'Call');
    });
    next();
  };
