import type { ComponentType } from 'react';
import type { DateTimeInputProps } from './dateTimeInput';
import type { Clock, Device, Haptics } from './device';
import type { Archiver, Documents, FileSystem, Images } from './files';
import type { KeyValueStorage } from './keyValueStorage';
import type { NotificationScheduler, SystemSettings } from './notifications';

/** The services that need no UI. Thunks receive these. */
export interface CoreServices {
  storage: KeyValueStorage;
  notifications: NotificationScheduler;
  systemSettings: SystemSettings;
  files: FileSystem;
  images: Images;
  archiver: Archiver;
  documents: Documents;
  clock: Clock;
  device: Device;
  haptics: Haptics;
  generateId(): string;
}

export interface Services extends CoreServices {
  DateTimeInput: ComponentType<DateTimeInputProps>;
}
