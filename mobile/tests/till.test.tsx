import { act, configure, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { useCameraPermissions } from 'expo-camera';
import { impactAsync } from 'expo-haptics';
import { printAsync } from 'expo-print';
import { AppProviders } from '@/components/layout/AppProviders';
import { SyncScreen } from '@/components/sync/SyncScreen';
import { TillScreen } from '@/components/till/TillScreen';
import { openSettings } from '@/platform/open-settings';
import { openSession } from '@/services/auth';
import { useConnection } from '@/services/connection';
import { usePreferences } from '@/services/preferences';
import { activeProfile } from '@/services/sessions';
import { startUp } from '@/services/start-up';
import { usualTiming } from '@/services/till/surroundings';
import { ownStandIn } from './support/own-stand-in';

jest.mock('expo-camera', () => {
  const { View } = require('react-native');
  return {
    CameraView: (props) => <View testID="camera" {...props} />,
    useCameraPermissions: jest.fn(),
  };
});
jest.mock('expo-haptics');
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-print', () => ({ printAsync: jest.fn(async () => {}) }));
jest.mock('@/platform/open-settings');
// The tests say when the device is online. The probe would also outlive the stand-in.
jest.mock('@/services/connection', () => ({
  ...jest.requireActual('@/services/connection'),
  checkConnection() {},
}));
jest.mock('expo-router', () => ({ router: {}, usePathname: () => '/pos' }));
jest.mock('@/constants/slots', () => ({
  slots: {
    banners: [require('@/components/sync/SyncBanner').SyncBanner],
    background: [require('@/components/sync/KeepInStep').KeepInStep],
  },
}));
configure({ asyncUtilTimeout: 30_000 });

const standIn = ownStandIn();
const allowCamera = (granted) =>
  useCameraPermissions.mockReturnValue([{ granted }, jest.fn(), jest.fn()]);
const press = async (name) => fireEvent.press(await screen.findByLabelText(name));
const type = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);
const showCamera = (data) => fireEvent(screen.getByTestId('camera'), 'barcodeScanned', { data });

let item;
const unitsSold = async () =>
  (await standIn('movements'))
    .filter(({ itemId, type }) => itemId === item.id && type === 'sale')
    .map(({ qty }) => qty);

async function sellTea() {
  await press('Green tea, $10.00, 10 left');
  await press('Pay $10.00');
  await press('Exact cash');
}

beforeAll(startUp);

beforeEach(async () => {
  // Replies and events come from a real server, at moments that no `act` can enclose.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  jest.clearAllMocks();
  allowCamera(true);
  usualTiming.shortWaitMs = 30_000;
  await standIn('failWith', null);
  const shop = await standIn('openShop', { name: 'Green tea', barcode: '123' });
  item = shop.item;
  usePreferences.setState({ serverAddress: shop.url });
  useConnection.setState({ online: true });
  await openSession(shop.tokens);
  render(<TillScreen />, { wrapper: AppProviders });
  await screen.findByText('10 left');
});

test('five reads of one label add one unit, which two taps sell', async () => {
  await press('Scan');
  for (let read = 0; read < 5; read++) showCamera('123');
  await press('Pay $10.00');
  await press('Exact cash');
  await screen.findByText('Sale complete');
  expect(impactAsync).toHaveBeenCalledTimes(1);
  expect(await unitsSold()).toEqual(['-1']);
  expect(await standIn('sales')).toMatchObject([{ status: 'paid', total: '10.00' }]);

  await press('Print');
  expect(printAsync).toHaveBeenCalledWith(
    expect.objectContaining({ html: expect.stringContaining('Green tea'), width: 227 }),
  );
});

test('the torch can be lit once the camera is ready', async () => {
  await press('Scan');
  fireEvent(screen.getByTestId('camera'), 'cameraReady');
  await press('Turn the torch on');
  expect(screen.getByTestId('camera')).toHaveProp('enableTorch', true);
});

test('an unknown code offers to create the item, which joins the same cart', async () => {
  await press('Scan');
  showCamera('123');
  showCamera('999');
  await screen.findByText('Item not found');
  await press('Create item');
  await type('Name', 'Dates');
  await type('Price', '2,5');
  await press('Save and add to cart');
  expect(await screen.findByLabelText('Pay $12.50')).toBeEnabled();
});

test('a denied camera leaves manual entry and a link to settings', async () => {
  allowCamera(false);
  await press('Scan');
  await press('Open settings');
  expect(openSettings).toHaveBeenCalled();
  await type('Barcode', '١٢٣');
  await press('Enter');
  expect(await screen.findByLabelText('Pay $10.00')).toBeEnabled();
});

test('a keyboard-style scanner past the stock is told which branch has more', async () => {
  const scanner = screen.getByTestId('keyboard-scanner', { includeHiddenElements: true });
  for (let scan = 0; scan < 11; scan++)
    fireEvent(scanner, 'submitEditing', { nativeEvent: { text: '123' } });
  await press('Pay $110.00');
  await screen.findByText('Insufficient stock');
  expect(screen.getByText('Green tea: 10 in stock, 1 missing. Harbour has 4.')).toBeVisible();
  expect(await unitsSold()).toEqual([]);
});

test('a 403 says "No access", sells nothing and keeps the cart', async () => {
  await standIn('failWith', 403);
  await sellTea();
  await screen.findByText('No access');
  await press('Close');
  expect(await screen.findByLabelText('Pay $10.00')).toBeEnabled();
  expect(await unitsSold()).toEqual([]);
});

test('a 401 keeps the sale until its seller has signed in again', async () => {
  const { email } = activeProfile().user;
  await standIn('failWith', 401);
  await sellTea();
  await screen.findByText('Sale complete');
  expect(activeProfile()).toBeUndefined();
  expect(await unitsSold()).toEqual([]);

  await standIn('failWith', null);
  await openSession(await standIn('signIn', email));
  await waitFor(async () => expect(await unitsSold()).toEqual(['-1']));
});

test('a queued sale that meets a 403 is parked in plain sight, and can be sent again', async () => {
  act(() => useConnection.setState({ online: false }));
  await sellTea();
  await press('New sale');
  await standIn('failWith', 403);
  act(() => useConnection.setState({ online: true }));
  await screen.findByText('1 entry could not sync');

  screen.rerender(<SyncScreen />);
  await standIn('failWith', null);
  await press('Try again');
  await screen.findByText('Everything is synced');
  expect(await unitsSold()).toEqual(['-1']);
});

test('a server that times out does not hold the receipt', async () => {
  usualTiming.shortWaitMs = 50;
  await standIn('failWith', 'timeout');
  await sellTea();
  await press('New sale');
  await screen.findByLabelText('1 waiting');
  expect(screen.getByText('Offline – will sync')).toBeVisible();
  expect(screen.getByText('9 left')).toBeVisible();
  expect(await unitsSold()).toEqual([]);
});
