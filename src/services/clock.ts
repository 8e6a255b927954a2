import { AppState } from 'react-native';
import { SECOND_MS } from '../constants/durations';
import type { Clock } from '../types/services/device';

export const clock: Clock = {
  getTime: () => Date.now(),

  onTick(listener) {
    let intervalId: ReturnType<typeof setInterval> | undefined;

    function stopInterval() {
      clearInterval(intervalId);
    }

    function startInterval() {
      stopInterval();
      intervalId = setInterval(listener, SECOND_MS);
    }

    // An `inactive` iOS app is still visible, under a system dialog for example, so it keeps ticking.
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'active') {
        startInterval();
        listener();
      } else if (state === 'background') {
        stopInterval();
      }
    });
    if (AppState.currentState !== 'background') {
      startInterval();
    }

    return () => {
      subscription.remove();
      stopInterval();
    };
  },
};
