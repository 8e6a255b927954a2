export const hapticsModule = {
  selectionAsync: jest.fn(),
  notificationAsync: jest.fn(),
  performHapticsAsync: jest.fn(),
};

// Expo modules are looked up on the global `expo` object, not in `NativeModules`.
Object.assign(globalThis.expo.modules, { ExpoHaptics: hapticsModule });

beforeEach(() => {
  Object.values(hapticsModule).forEach(method => method.mockReset());
});
