import { openShop } from '../../../server/tests/support/shop';
import { startStandIn } from '../../../server/tests/support/stand-in';

const server = await startStandIn();
let shop;

const commands = {
  /** A new shop with ten of one item, and the tokens of its cashier. */
  async openShop(itemFields) {
    shop = await openShop(server);
    const item = await shop.addItem({ qty: 10, ...itemFields });
    await shop.receive(item, 4, { branchId: shop.harbour });
    return { url: server.url, item, tokens: (await shop.hire('Cashier')).tokens };
  },
  signIn: async (email) => (await server.signIn(email)).tokens,
  sales: () => shop.owner.all('/sales'),
  movements: server.movements,
  failWith: server.failWith,
};

process.on('message', async ([name, argument]) => process.send([await commands[name](argument)]));
process.on('disconnect', () => process.exit());
process.send([]);
