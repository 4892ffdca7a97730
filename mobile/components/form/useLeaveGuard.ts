import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect } from 'react';
import { askBeforeClosing } from '@/platform/tabs';
import { confirmDiscard } from '../overlays';

/** Asks before the screen, or the browser tab, is left with something unsaved. */
export function useLeaveGuard(unsaved: boolean, stillUnsaved = () => true) {
  const navigation = useNavigation();
  usePreventRemove(unsaved, ({ data }) => {
    const leave = () => navigation.dispatch(data.action);
    if (stillUnsaved()) void confirmDiscard().then((discard) => discard && leave());
    else leave();
  });
  useEffect(() => (unsaved ? askBeforeClosing() : undefined), [unsaved]);
}
