import * as Linking from 'expo-linking';

/** Leads to where a refused permission can be given. */
export const openSettings = () => Linking.openSettings();
