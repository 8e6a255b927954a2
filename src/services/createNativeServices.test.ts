import { version as getUuidVersion } from 'uuid';
import '../../test/nativeModules/asyncStorage';
import '../../test/nativeModules/bootSplash';
import '../../test/nativeModules/dateTimePicker';
import '../../test/nativeModules/documents';
import '../../test/nativeModules/images';
import '../../test/nativeModules/localize';
import '../../test/nativeModules/notifee';
import { createNativeServices } from './createNativeServices';

it('generates version 4 UUIDs', () => {
  const { generateId } = createNativeServices();

  expect(getUuidVersion(generateId())).toBe(4);
});

it('generates a different id on each call', () => {
  const { generateId } = createNativeServices();

  expect(generateId()).not.toBe(generateId());
});
