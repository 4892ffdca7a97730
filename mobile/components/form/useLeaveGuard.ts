import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect } from 'react';
import { askBeforeClosing, undoBrowserBack } from '@/platform/tabs';
import { confirmDiscard } from '../overlays';

/** Asks before the screen, or the browser tab, is left with something unsaved. */
export function useLeaveGuard(
  unsaved: boolean,
  stillUnsaved = (): boolean | Promise<boolean> => true,
) {
  const navigation = useNavigation();
  usePreventRemove(unsaved, ({ data }) => {
    async function leaveIfSafe() {
      if (!(await stillUnsaved()) || (await confirmDiscard())) navigation.dispatch(data.action);
    }
    if (data.action.type === 'RESET') undoBrowserBack();
    void leaveIfSafe();
  });
  useEffect(() => (unsaved ? askBeforeClosing() : undefined), [unsaved]);
}
