import { stockMoves } from '../../db/schema';
import { transactIn } from '../../db/transaction';
import { noAccess, unauthorized } from '../../failure';
import { forEachBusiness } from '../../jobs/job';
import { openInMemory } from './engine';
import { startServer } from './server';

export const STAND_IN_CODE = '000000';

const refusals = { 401: unauthorized('signed_out', 'Sign in again'), 403: noAccess() };

/**
 * The server that app tests run against: the real routes over a database in memory. Every sign-in
 * code is 000000, and `failWith('timeout' | 401 | 403 | null)` decides how API calls end.
 */
export async function startStandIn(options = {}) {
  const engine = await openInMemory();
  let fault = null;

  const server = await startServer({
    ...options,
    engine,
    newSignInCode: () => STAND_IN_CODE,
    around: (app) => (request, response) => {
      if (!fault || !request.url.startsWith('/api/')) return app(request, response);
      if (fault === 'timeout') return;
      response.writeHead(fault, { 'content-type': 'application/json' });
      response.end(JSON.stringify({ error: refusals[fault].reply }));
    },
  });
  const { close } = server;

  return Object.assign(server, {
    failWith: (kind) => (fault = kind),
    async movements() {
      const moves = [];
      await forEachBusiness({ engine }, async ({ business }) => {
        moves.push(
          ...(await transactIn(engine, business.id, ({ db }) =>
            db.select().from(stockMoves).orderBy(stockMoves.id),
          )),
        );
      });
      return moves;
    },
    close: () => close().then(() => engine.close()),
  });
}
