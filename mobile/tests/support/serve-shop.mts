import { endpointOf } from '../../../server/tests/support/client';
import { startStandIn } from '../../../server/tests/support/stand-in';
import { openFullShop } from '../../../server/tests/support/tours';

process.on('disconnect', () => process.exit());

const server = await startStandIn();
const reads = [];
server.afterCall = (request) => request.method === 'GET' && reads.push(request);
const shop = await openFullShop(server);

/** For each kind of read, such as `/items/:id`, a path at which it finds a record. */
const examples = {};
for (const request of reads) {
  const { path } = endpointOf(request);
  if (!path.includes(':') || examples[path]) continue;
  if ((await shop.owner.send(request)).status === 200) examples[path] = request.path.split('?')[0];
}
process.send({ url: server.url, tokens: shop.owner.tokens, examples });
