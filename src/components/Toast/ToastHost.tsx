import { useReducedMotion } from 'react-native-reanimated';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { usePageInsets } from '../../hooks/usePageInsets';
import { MessageToast } from './MessageToast';
import { StickerToast } from './StickerToast';

// The library keeps a hidden toast mounted, where a screen reader would still find it.
const TOAST_CONFIG: ToastConfig = {
  message: ({ isVisible, props }) => isVisible && <MessageToast {...props} />,
  sticker: ({ isVisible, props }) => isVisible && <StickerToast {...props} />,
};

const NO_ANIMATION = { type: 'timing', duration: 0 } as const;

export function ToastHost() {
  const insets = usePageInsets();
  const animationConfig = useReducedMotion() ? NO_ANIMATION : undefined;
  return (
    <Toast
      type="message"
      position="bottom"
      bottomOffset={insets.aboveTabBar}
      config={TOAST_CONFIG}
      animationConfig={animationConfig}
    />
  );
}
