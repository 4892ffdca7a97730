import '@/platform/polyfills';
import 'expo-router/entry';
import { definePoll } from '@/platform/notifications';
import { raiseNewMessages } from '@/services/inbox';
import { loadStoredState } from '@/services/start-up';

definePoll(() => loadStoredState().then(raiseNewMessages));
