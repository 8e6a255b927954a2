import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, useState } from 'react';

type SubmissionStatus = 'editing' | 'saving' | 'failed' | 'saved';

export interface FormSubmission {
  status: SubmissionStatus;
  /** Runs `save`, then `onSaved`. Ignored while a save is running and after one has succeeded. */
  submit<Result>(save: () => Promise<Result>, onSaved: (result: Result) => void): Promise<void>;
  /** True while the owner is being asked whether to leave without saving. */
  isNavigationBlocked: boolean;
  confirmNavigation(): void;
  cancelNavigation(): void;
}

/** Saves a form at most once, and blocks leaving its screen while `hasChanges` is true. */
export function useFormSubmission(hasChanges: boolean): FormSubmission {
  const navigation = useNavigation();
  const [status, setStatus] = useState<SubmissionStatus>('editing');
  // Event handlers read the ref, because a second press can arrive before the next render.
  const statusRef = useRef(status);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  function updateStatus(nextStatus: SubmissionStatus) {
    statusRef.current = nextStatus;
    setStatus(nextStatus);
  }

  usePreventRemove(hasChanges || status === 'saving', ({ data: { action } }) => {
    if (statusRef.current === 'saved') {
      navigation.dispatch(action);
    } else if (statusRef.current !== 'saving') {
      setBlockedAction(action);
    }
  });

  return {
    status,
    async submit(save, onSaved) {
      if (statusRef.current === 'saving' || statusRef.current === 'saved') {
        return;
      }
      updateStatus('saving');
      await save().then(
        result => {
          updateStatus('saved');
          onSaved(result);
        },
        () => updateStatus('failed'),
      );
    },
    isNavigationBlocked: blockedAction !== null,
    confirmNavigation() {
      setBlockedAction(null);
      if (blockedAction) {
        navigation.dispatch(blockedAction);
      }
    },
    cancelNavigation: () => setBlockedAction(null),
  };
}
