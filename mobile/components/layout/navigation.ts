import { router, useLocalSearchParams } from 'expo-router';

/** A screen opened by its address has nothing behind it, so it leads home. */
export const goBack = () => (router.canGoBack() ? router.back() : router.replace('/'));

/** The `[id]` in the route's path. */
export const useRouteId = () => useLocalSearchParams<{ id: string }>().id;
