import { useCallback } from 'react';
import { showErrorToast } from '../components/Toast/showToast';
import type { Thunk } from '../redux/store';
import { useStoreDispatch } from './store';

/** Returns a dispatcher for commands outside a form. It shows a failure and resolves to false. */
export function useCommandRunner() {
  const dispatch = useStoreDispatch();
  return useCallback(
    async (
      command: Thunk<unknown>,
      failureMessage = 'Couldn’t save that change. Please try again.',
    ) => {
      try {
        await dispatch(command);
        return true;
      } catch {
        showErrorToast(failureMessage);
        return false;
      }
    },
    [dispatch],
  );
}
