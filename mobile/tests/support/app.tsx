import { act, render, screen, waitFor } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';
import { join } from 'node:path';
import { commonText } from '@/i18n/common';
import { openSession } from '@/services/auth';
import { usePreferences } from '@/services/preferences';
import { queryClient } from '@/services/query-client';

/** The stand-in's shop, which has data in every module and is shared by all test files. */
export const shop = JSON.parse(process.env.STAND_IN_SHOP);
export const routeFiles = getMockContext(join(__dirname, '../../app'));

/** After this, `call` and `write` act as that user too. By default it is the shop's Owner. */
export async function signIn(tokens = shop.tokens) {
  usePreferences.setState({ serverAddress: shop.url });
  await openSession(tokens);
}

const until = (holds) =>
  waitFor(() => expect(holds()).toBe(true), { timeout: 30_000, interval: 10 });

// A screen may start a second read only once it has drawn the first.
const isLoaded = () =>
  queryClient.isFetching() === 0 &&
  screen.queryAllByLabelText(commonText.t('loading')).length === 0;

async function readsFinished() {
  await until(isLoaded);
  await act(() => new Promise((resolve) => setTimeout(resolve)));
}

/** Starts the whole app at a path. */
export async function openApp(path = '/') {
  render(<ExpoRoot context={routeFiles} location={path} />);
  await until(() => screen.queryAllByRole('heading').length > 0);
  await readsFinished();
}
