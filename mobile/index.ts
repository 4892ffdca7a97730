import '@/platform/polyfills';
import 'expo-router/entry';
import { LogBox } from 'react-native';
import { definePoll } from '@/platform/notifications';
import { raiseNewMessages } from '@/services/inbox';
import { loadStoredState } from '@/services/start-up';

// Libraries raise these over the tab bar in Expo Go, about parts of them that the app never uses.
LogBox.ignoreLogs([/expo-notifications.* Expo Go/, 'SafeAreaView has been deprecated']);

definePoll(() => loadStoredState().then(raiseNewMessages));
