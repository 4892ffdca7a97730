import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, renderHook, screen } from '@testing-library/react-native';
import { getPermissionsAsync, requestPermissionsAsync } from 'expo-notifications';
import { printAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { AppState, DeviceEventEmitter, Platform } from 'react-native';
import { DateInput } from '@/platform/DateInput';
import { useKeyboardOverlap } from '@/platform/keyboard';
import { showNotification } from '@/platform/notifications';
import { printDocument } from '@/platform/print';
import { shareFile } from '@/platform/share';
import { html } from '@/services/documents';

// The mocks answer as the libraries' native source does.
jest.mock('expo-print', () => ({ printAsync: jest.fn(async () => {}) }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => {}) }));
jest.mock('expo-file-system', () => ({
  Paths: {},
  File: jest.fn((_folder, uri) => ({ uri, create() {}, write() {} })),
}));
jest.mock('@/hooks/useFormat', () => ({ useFormat: () => ({ today: () => '2026-03-15' }) }));
jest.useFakeTimers();

const moment = Platform.OS === 'ios' ? 'Will' : 'Did';
const keyboard = (change, endCoordinates) =>
  act(() => DeviceEventEmitter.emit(`keyboard${moment}${change}`, { endCoordinates }));

test('a view opened under the keyboard makes room for it, and keeps no gap after it', () => {
  keyboard('Show', { screenY: 500, height: 300 });
  const { result } = renderHook(useKeyboardOverlap);
  act(() => result.current.onLayout({ nativeEvent: { layout: { height: 800 } } }));
  expect(result.current.overlap).toBe(300);
  keyboard('Hide', { screenY: 728, height: 0 });
  expect(result.current.overlap).toBe(0);
});

test('the first notification asks for the permission, and the next does not ask again', async () => {
  AppState.currentState = 'active';
  const status = Platform.OS === 'android' ? 'denied' : 'undetermined';
  getPermissionsAsync.mockResolvedValue({ status, granted: false, canAskAgain: true });
  await showNotification({ title: 'Tea is low' });
  await showNotification({ title: 'Rice is low' });
  expect(requestPermissionsAsync).toHaveBeenCalledTimes(1);
});

test('sharing ends even if the share sheet never answers', async () => {
  shareAsync.mockReturnValueOnce(new Promise(() => {}));
  const ended = jest.fn();
  shareFile('items.csv', '', 'text/csv').then(ended);
  await jest.advanceTimersByTimeAsync(1000);
  expect(ended).toHaveBeenCalled();
});

test.each([
  ['Tower [B] 1/2.pdf', 'Tower -B- 1-2.pdf'],
  [`${'م'.repeat(200)}.pdf`, `${'م'.repeat(60)}.pdf`],
])('a shared file gets a name that a phone can store (%#)', async (name, stored) => {
  await shareFile(name, '', 'application/pdf');
  expect(shareAsync).toHaveBeenLastCalledWith(stored, expect.anything());
});

test('a report is printed on A4 with margins, and a receipt across its roll', async () => {
  const printed = { title: 'Report', business: { name: 'Shop' }, body: html`` };
  await printDocument(printed);
  await printDocument({ ...printed, roll: true, sheet: { width: 80, height: 127 } });
  expect(printAsync.mock.calls).toMatchObject([
    [{ width: 595, height: 842, margins: { left: 40, top: 40 } }],
    [{ width: 227, height: 360, margins: { left: 0, top: 0 } }],
  ]);
});

test.each([
  [{ min: '2026-01-01' }, 15],
  [{ min: '2026-03-16' }, 16],
  [{ max: '2026-03-10' }, 10],
])('the calendar opens at the allowed day nearest to today: %j', async (limits, day) => {
  render(<DateInput label="Due" value="" onChange={() => {}} {...limits} />);
  await act(async () => fireEvent.press(screen.getByLabelText('Due')));
  const { value } =
    Platform.OS === 'android'
      ? DateTimePickerAndroid.open.mock.lastCall[0]
      : screen.UNSAFE_getByType('DateTimePicker').props;
  expect(value).toEqual(new Date(2026, 2, day));
});
