import { v4 as generateUuid } from 'uuid';
import type { Services } from '../types/services';
import { archiver } from './archiver';
import { clock } from './clock';
import { DateTimeInput } from './DateTimeInput/DateTimeInput';
import { device } from './device';
import { documents } from './documents';
import { files } from './files';
import { haptics } from './haptics';
import { images } from './images';
import { createNotificationScheduler } from './notificationScheduler';
import { storage } from './storage';
import { systemSettings } from './systemSettings';

export function createNativeServices(): Services {
  return {
    storage,
    notifications: createNotificationScheduler(),
    systemSettings,
    files,
    images,
    archiver,
    documents,
    clock,
    device,
    haptics,
    generateId: () => generateUuid(),
    DateTimeInput,
  };
}
