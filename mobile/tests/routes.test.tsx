import { screen } from '@testing-library/react-native';
import { commonText } from '@/i18n/common';
import { activateUser } from '@/services/sessions';
import { openApp, routeFiles, signIn } from './support/app';

// A route is opened with a made-up id, and its reads are led to a record of the kind they ask for.
jest.mock('@erp/core/api/endpoint', () => {
  const real = jest.requireActual('@erp/core/api/endpoint');
  const { examples } = JSON.parse(process.env.STAND_IN_SHOP);
  return { ...real, fillPath: (path, params) => examples[path] ?? real.fillPath(path, params) };
});

const routes = routeFiles
  .keys()
  .filter((file) => !/\/[_+]/.test(file))
  .map((file) => file.replace(/^\.|\/\(\w+\)|(\/index)?\.tsx$/g, '') || '/');

const pathTo = (route) =>
  route.replace('[month]', '2026-01').replace(/\[\w+\]/g, '00000000-0000-4000-8000-000000000000');

/** Text outside a Text component, which a browser draws and a phone refuses. */
function strayText(node) {
  if (typeof node === 'string') return node ? [node] : [];
  return /Text|TSpan/.test(node.type) ? [] : (node.children ?? []).flatMap(strayText);
}

test.each(routes)('%s renders with data', async (route) => {
  await signIn();
  if (route === '/sign-in') activateUser(null);
  await openApp(pathTo(route));

  expect([screen.toJSON()].flat().flatMap(strayText)).toEqual([]);
  for (const deadEnd of ['loadFailed', 'notFound', 'noAccess', 'connectionRequired']) {
    expect(screen.queryByText(commonText.t(deadEnd))).not.toBeOnTheScreen();
  }
});
