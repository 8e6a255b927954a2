import { AppState, type AppStateStatus } from 'react-native';

// React Native's Jest preset replaces AppState with a mock that never calls its listeners.

const listeners = new Set<(state: AppStateStatus) => void>();

export function setAppState(state: AppStateStatus) {
  AppState.currentState = state;
  listeners.forEach(listener => listener(state));
}

beforeEach(() => {
  listeners.clear();
  AppState.currentState = 'active';
  jest.mocked(AppState.addEventListener).mockImplementation((_type, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
});
