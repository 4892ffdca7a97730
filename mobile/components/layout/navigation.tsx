import { router, useLocalSearchParams } from 'expo-router';
import { use, type ComponentType } from 'react';
import { ClosePaneContext } from '@/contexts/placement';

export const goHome = () => router.dismissTo('/');

/** A screen opened by its address has nothing behind it, so it leads home. */
export const goBack = () => (router.canGoBack() ? router.back() : router.replace('/'));

/** `goBack` for a screen that may be a pane beside its list. */
export const useCloseScreen = () => use(ClosePaneContext) ?? goBack;

/** The `[id]` in the route's path. */
export const useRouteId = () => useLocalSearchParams<{ id: string }>().id;

/** Makes a route of a screen that takes the `[id]` as a prop. */
export const withRouteId = (RecordScreen: ComponentType<{ id: string }>) =>
  function Route() {
    const id = useRouteId();
    return <RecordScreen key={id} id={id} />;
  };
