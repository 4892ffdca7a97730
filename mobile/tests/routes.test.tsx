import { salesApi } from '@erp/core/api/sales';
import { screen } from '@testing-library/react-native';
import { commonText } from '@/i18n/common';
import { call } from '@/services/api';
import { activateUser } from '@/services/sessions';
import { openApp, routeFiles, shop, signIn } from './support/app';

// A route is opened with a made-up id, and its reads are led to a record of the kind they ask for.
jest.mock('@erp/core/api/endpoint', () => {
  const real = jest.requireActual('@erp/core/api/endpoint');
  const { examples } = JSON.parse(process.env.STAND_IN_SHOP);
  return {
    ...real,
    fillPath: (path, params) => examples[path]?.path ?? real.fillPath(path, params),
  };
});

const routes = routeFiles
  .keys()
  .filter((file) => !/\/[_+]/.test(file))
  .map((file) => file.replace(/^\.|\/\(\w+\)|(\/index)?\.tsx$/g, '') || '/');

const pathTo = (route) =>
  route.replace('[month]', '2026-01').replace(/\[\w+\]/g, '00000000-0000-4000-8000-000000000000');

/** What a route needs beyond a signed-in Owner. A string returned is its query. */
const preparations = {
  '/sign-in': () => activateUser(null),
  '/returns/new': async () => `?reference=${(await call(salesApi.list)).items[0].reference}`,
  '/reviews/feedback/[id]': () => signIn(shop.examples['/review-feedback/:id'].tokens),
};

/** Text outside a Text component, which a browser draws and a phone refuses. */
function strayText(node) {
  if (typeof node === 'string') return node ? [node] : [];
  return /Text|TSpan/.test(node.type) ? [] : (node.children ?? []).flatMap(strayText);
}

test.each(routes)('%s renders with data', async (route) => {
  await signIn();
  const query = (await preparations[route]?.()) ?? '';
  await openApp(pathTo(route) + query);

  expect([screen.toJSON()].flat().flatMap(strayText)).toEqual([]);
  for (const deadEnd of ['loadFailed', 'notFound', 'noAccess', 'connectionRequired']) {
    expect(screen.queryByText(commonText.t(deadEnd))).not.toBeOnTheScreen();
  }
});
