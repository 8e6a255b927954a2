import Toast from 'react-native-toast-message';
import type { MessageToastProps } from './MessageToast';
import type { StickerToastProps } from './StickerToast';

/** Long enough to read a few lines or to reach a button. Shorter than the undo timeout. */
const LONG_VISIBILITY_MS = 8000;
const SHORT_VISIBILITY_MS = 3000;

export function showSuccessToast(message: string, action?: MessageToastProps['action']): void {
  const props: MessageToastProps = { message, action, isError: false };
  Toast.show({
    type: 'message',
    props,
    visibilityTime: action ? LONG_VISIBILITY_MS : SHORT_VISIBILITY_MS,
  });
}

export function showErrorToast(message: string): void {
  const props: MessageToastProps = { message, isError: true };
  Toast.show({ type: 'message', props, visibilityTime: LONG_VISIBILITY_MS });
}

export function showStickerToast(props: StickerToastProps): void {
  Toast.show({ type: 'sticker', props, visibilityTime: LONG_VISIBILITY_MS });
}
