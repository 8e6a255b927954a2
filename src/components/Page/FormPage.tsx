import { MAX_FONT_SCALES } from '../../constants/theme';
import type { FormSubmission } from '../../hooks/useFormSubmission';
import { Button } from '../Button/Button';
import { ConfirmationDialog } from '../Dialog/ConfirmationDialog';
import { ErrorMessage } from '../ErrorMessage/ErrorMessage';
import { ThemedText } from '../ThemedText/ThemedText';
import { Page, type PageProps } from './Page';

interface Props extends Omit<PageProps, 'footer'> {
  submission: FormSubmission;
  /** Whether a field shows an error. That field may be scrolled out of view. */
  hasFieldErrors: boolean;
  saveLabel?: string;
  onSave(): void;
}

export function FormPage({
  submission,
  hasFieldErrors,
  saveLabel = 'Save',
  onSave,
  ...pageProps
}: Props) {
  const footer = (
    <>
      {hasFieldErrors && (
        <ThemedText
          maxFontSizeMultiplier={MAX_FONT_SCALES.pinned}
          variant="detail"
          color="error"
          isCentered
        >
          Not saved yet. See the message above.
        </ThemedText>
      )}
      {!hasFieldErrors && submission.status === 'failed' && (
        <ErrorMessage message="Couldn’t save. Check that your phone has free space, then try again." />
      )}
      <Button label={saveLabel} isBusy={submission.status === 'saving'} onPress={onSave} />
    </>
  );
  return (
    <>
      <Page {...pageProps} footer={footer} />
      {submission.isNavigationBlocked && (
        <ConfirmationDialog
          title="Discard your changes?"
          message="What you entered here hasn’t been saved."
          confirmLabel="Discard"
          cancelLabel="Keep editing"
          onConfirm={submission.confirmNavigation}
          onClose={submission.cancelNavigation}
        />
      )}
    </>
  );
}
