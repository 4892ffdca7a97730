import { act, renderHook } from '@testing-library/react-native';
import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import { confirmPin } from '@/components/pin';
import { unlockSalaries, useSalariesUnlocked } from '@/components/salary-lock/lock';
import { activateUser, useSessions } from '@/services/sessions';

jest.mock('@/components/pin', () => ({ confirmPin: jest.fn(async () => true) }));
jest.useFakeTimers();

/** Tries to unlock on a device where these users are signed in. */
async function unlockAmong(...userIds) {
  jest.clearAllMocks();
  activateUser(null);
  useSessions.setState({
    profiles: Object.fromEntries(userIds.map((id) => [id, {}])),
    activeUserId: userIds[0],
  });
  await unlockSalaries();
  return renderHook(useSalariesUnlocked).result;
}

test("on one's own phone, its lock opens salaries for five minutes", async () => {
  const unlocked = await unlockAmong('clerk');
  expect(unlocked.current).toBe(true);
  expect(confirmPin).not.toHaveBeenCalled();
  act(() => jest.advanceTimersByTime(5 * 60_000));
  expect(unlocked.current).toBe(false);
});

test("failing the phone's lock opens nothing, and offers no PIN in its place", async () => {
  authenticateAsync.mockResolvedValueOnce({ success: false, error: 'user_cancel' });
  expect((await unlockAmong('clerk')).current).toBe(false);
  expect(confirmPin).not.toHaveBeenCalled();
});

test('a phone with no lock takes the PIN', async () => {
  getEnrolledLevelAsync.mockResolvedValueOnce(SecurityLevel.NONE);
  confirmPin.mockResolvedValueOnce(false);
  expect((await unlockAmong('clerk')).current).toBe(false);
  expect(confirmPin).toHaveBeenCalledTimes(1);
});

test('a shared device takes the PIN, and locks for the next user', async () => {
  const unlocked = await unlockAmong('clerk', 'cashier');
  expect(unlocked.current).toBe(true);
  expect(authenticateAsync).not.toHaveBeenCalled();
  act(() => activateUser('cashier'));
  expect(unlocked.current).toBe(false);
});
