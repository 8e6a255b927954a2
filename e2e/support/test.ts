import { test as baseTest, expect } from '@playwright/test';
import { createPreviewDriver, type PreviewDriver } from './createPreviewDriver';

/** Chromium's own note when it composites a WebGL canvas, such as Skia's, without a GPU. */
const GPU_STALL_PATTERN = /GL Driver Message .* GPU stall due to ReadPixels/;

interface Fixtures {
  /** Console errors and warnings, uncaught errors and outside requests. Any entry fails the test. */
  pageProblems: string[];
  /** Opens a fresh install in `page` and forwards calls to its `window.preview`. */
  preview: PreviewDriver;
}

export const test = baseTest.extend<Fixtures>({
  pageProblems: [
    async ({ context, baseURL }, provide) => {
      const problems: string[] = [];
      context.on('console', message => {
        const isErrorOrWarning = ['error', 'warning'].includes(message.type());
        if (isErrorOrWarning && !GPU_STALL_PATTERN.test(message.text())) {
          problems.push(`Console ${message.type()}: ${message.text()}`);
        }
      });
      context.on('weberror', event => problems.push(`Uncaught error: ${event.error().message}`));
      await context.route(
        url => url.origin !== baseURL,
        route => {
          problems.push(`Outside request: ${route.request().url()}`);
          return route.abort();
        },
      );

      await provide(problems);

      expect(problems).toEqual([]);
    },
    { auto: true },
  ],

  preview: async ({ page }, provide) => {
    const preview = createPreviewDriver(page);
    await preview.openPage('/');
    await provide(preview);
  },
});
