import { v4 as generateUuid } from 'uuid';
import type { CoreServices } from '../../src/types/services';
import type { IsoDateTime } from '../../src/types/time';
import { createFakeArchiver } from './createFakeArchiver';
import { createFakeClock, type FakeClock } from './createFakeClock';
import { createFakeDevice, type FakeDevice } from './createFakeDevice';
import { createFakeDocuments, type FakeDocuments } from './createFakeDocuments';
import { createFakeFileSystem, type FakeFileSystem } from './createFakeFileSystem';
import { createFakeHaptics, type FakeHaptics } from './createFakeHaptics';
import { createFakeImages, type FakeImages } from './createFakeImages';
import { createFakeScheduler, type FakeScheduler } from './createFakeScheduler';
import { createFakeStorage, type FakeStorage } from './createFakeStorage';
import { createFakeSystemSettings, type FakeSystemSettings } from './createFakeSystemSettings';

/** No fake calls another's service methods, so a spy on one records only the app's calls. */
export interface FakeServices extends CoreServices {
  storage: FakeStorage;
  notifications: FakeScheduler;
  systemSettings: FakeSystemSettings;
  files: FakeFileSystem;
  images: FakeImages;
  documents: FakeDocuments;
  clock: FakeClock;
  device: FakeDevice;
  haptics: FakeHaptics;
  /** Sets the clock and delivers the notifications that are due. */
  advanceTo(time: IsoDateTime): Promise<void>;
  /** Drops every listener and handler of the running app, so that a new app can start. */
  stopProcess(): void;
}

interface FakeServicesOptions {
  time?: IsoDateTime;
  timeZone?: string;
  is24Hour?: boolean;
}

export function createFakeServices({
  time = '2027-01-14T12:00:00.000Z',
  timeZone = 'UTC',
  is24Hour = true,
}: FakeServicesOptions = {}): FakeServices {
  const clock = createFakeClock(time);
  const device = createFakeDevice({ timeZone, is24Hour });
  const files = createFakeFileSystem();
  const notifications = createFakeScheduler({ getTime: clock.getTime });

  return {
    storage: createFakeStorage(),
    notifications,
    systemSettings: createFakeSystemSettings(),
    files,
    images: createFakeImages(files),
    archiver: createFakeArchiver(files),
    documents: createFakeDocuments(files),
    clock,
    device,
    haptics: createFakeHaptics(),
    generateId: () => generateUuid(),

    async advanceTo(nextTime) {
      clock.setTime(nextTime);
      await notifications.deliverDue();
    },
    stopProcess() {
      clock.clearListeners();
      device.clearListeners();
      device.showLaunchScreen();
      notifications.clearHandlers();
    },
  };
}
