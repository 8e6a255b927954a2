import { pick } from 'es-toolkit';
import type { IsoDateTime } from '../../src/types/time';
import { parseTime } from '../fakes/createFakeClock';
import type { DeliveredNotification } from '../fakes/createFakeScheduler';
import { buildAppData } from '../fixtures/buildAppData';
import type { AppRunner } from './createAppRunner';
import type { Simulator } from './createSimulator';
import { DEFAULT_DEVICE_SETTINGS } from './deviceSettings';
import type { NotificationSummary, PreviewApi } from './previewApi';
import { installData, installFixture, truncateMonth } from './storedData';

function summarizeNotification(notification: DeliveredNotification): NotificationSummary {
  const fields = { type: null, fireAt: null, ...notification };
  return pick(fields, ['id', 'type', 'fireAt', 'title', 'body', 'sound']);
}

/** Throws a RangeError that names `timeZone` unless it is an IANA time zone. */
function assertTimeZone(timeZone: string) {
  Intl.DateTimeFormat('en-US', { timeZone });
}

export function createPreviewApi(
  { fakes, updateSettings }: Simulator,
  { launchApp, waitUntilIdle }: AppRunner,
): PreviewApi {
  const { device, notifications, storage } = fakes;

  async function setTime(time: IsoDateTime) {
    await updateSettings({ clockOffsetMs: parseTime(time) - Date.now() });
    await waitUntilIdle();
  }

  async function resumeApp() {
    device.resume();
    await waitUntilIdle();
  }

  return {
    setTime,
    async fireNextReminder() {
      await waitUntilIdle();
      const [nextNotification] = await notifications.listPending();
      if (nextNotification !== undefined) {
        await setTime(nextNotification.fireAt);
      }
    },
    async setTimeZone(timeZone) {
      assertTimeZone(timeZone);
      await updateSettings({ timeZone });
      await resumeApp();
    },
    async setPermission(status) {
      notifications.setPermission(status);
      await resumeApp();
    },
    async setSwitches(changes) {
      await updateSettings(changes);
      await resumeApp();
    },
    async failNextWrite() {
      await waitUntilIdle();
      storage.failNextWrite();
    },
    loadData: records =>
      launchApp(() => installData(fakes, buildAppData(records, device.getTimeZone()))),
    loadFixture: name => launchApp(() => installFixture(fakes, name)),
    corruptMonth: month => launchApp(() => truncateMonth(fakes, month)),
    restartApp: () => launchApp(),
    resetDevice: () =>
      launchApp(async () => {
        await installFixture(fakes, 'empty');
        await updateSettings(DEFAULT_DEVICE_SETTINGS);
      }),
    async listPending() {
      await waitUntilIdle();
      return (await notifications.listPending()).map(summarizeNotification);
    },
    async listDelivered() {
      await waitUntilIdle();
      return notifications.listDelivered().map(summarizeNotification);
    },
    async pressAction(id, actionId) {
      await notifications.pressAction(id, actionId);
      await waitUntilIdle();
    },
  };
}
