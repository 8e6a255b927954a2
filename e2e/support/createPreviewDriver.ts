import type { Page } from '@playwright/test';
import type { PreviewApi } from '../../dev/preview/previewApi';

export interface PreviewDriver extends PreviewApi {
  /** Loads `url` and resolves once the app has started. */
  openPage(url: string): Promise<void>;
  reloadPage(): Promise<void>;
}

export function createPreviewDriver(page: Page): PreviewDriver {
  async function waitUntilStarted() {
    await page.waitForFunction(() => window.preview !== undefined);
  }

  function forwardMethod<Name extends keyof PreviewApi>(name: Name) {
    const callMethod = (...args: unknown[]) =>
      page.evaluate(call => Reflect.apply(window.preview[call.name], null, call.args), {
        name: name as keyof PreviewApi,
        args,
      });
    return callMethod as PreviewApi[Name];
  }

  return {
    async openPage(url) {
      await page.goto(url);
      await waitUntilStarted();
    },
    async reloadPage() {
      await page.reload();
      await waitUntilStarted();
    },
    setTime: forwardMethod('setTime'),
    fireNextReminder: forwardMethod('fireNextReminder'),
    setTimeZone: forwardMethod('setTimeZone'),
    setPermission: forwardMethod('setPermission'),
    setSwitches: forwardMethod('setSwitches'),
    failNextWrite: forwardMethod('failNextWrite'),
    loadData: forwardMethod('loadData'),
    loadFixture: forwardMethod('loadFixture'),
    corruptMonth: forwardMethod('corruptMonth'),
    restartApp: forwardMethod('restartApp'),
    resetDevice: forwardMethod('resetDevice'),
    listPending: forwardMethod('listPending'),
    listDelivered: forwardMethod('listDelivered'),
    pressAction: forwardMethod('pressAction'),
  };
}
