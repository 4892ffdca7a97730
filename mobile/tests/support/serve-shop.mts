import { endpointOf } from '../../../server/tests/support/client';
import { startStandIn } from '../../../server/tests/support/stand-in';
import { openFullShop } from '../../../server/tests/support/tours';

process.on('disconnect', () => process.exit());

const server = await startStandIn();
const reads = [];
server.afterCall = (request, reader) => request.method === 'GET' && reads.push({ request, reader });
const shop = await openFullShop(server);

/** For each kind of read, such as `/items/:id`, where it finds a record and with whose tokens. */
const examples = {};
for (const { request, reader } of [
  ...reads.map((read) => ({ ...read, reader: shop.owner })),
  ...reads,
]) {
  const { path } = endpointOf(request);
  if (!path.includes(':') || examples[path]) continue;
  if ((await reader.send(request)).status === 200) {
    examples[path] = { path: request.path.split('?')[0], tokens: reader.tokens };
  }
}
process.send({ url: server.url, tokens: shop.owner.tokens, examples });
