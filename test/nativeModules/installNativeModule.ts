import { mapValues } from 'es-toolkit/object';
import { NativeModules } from 'react-native';

/**
 * Registers `methods` as Jest mocks of the native module `name`, and restores them before each
 * test. `TurboModuleRegistry` finds the module too. A library looks its module up when it is first
 * imported, so a test imports the fake before the adapter.
 */
export function installNativeModule<Name extends string>(
  name: string,
  methods: Record<Name, (...args: never[]) => unknown>,
  constants = {},
) {
  const mocks = mapValues(methods, method => jest.fn(method));
  NativeModules[name] = {
    ...constants,
    ...mocks,
    getConstants: () => constants,
    addListener: () => {},
    removeListeners: () => {},
  };

  beforeEach(() => {
    for (const methodName in methods) {
      mocks[methodName].mockReset().mockImplementation(methods[methodName]);
    }
  });
  return mocks;
}
