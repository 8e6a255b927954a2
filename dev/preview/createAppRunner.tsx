import PQueue from 'p-queue';
import { flushSync } from 'react-dom';
import type { Root } from 'react-dom/client';
import { createApp } from '../../src/createApp';
import type { Simulator } from './createSimulator';
import { createPreviewServices } from './services/createPreviewServices';

export interface AppRunner {
  /** Stops the running app, if any, awaits `beforeLaunch` and starts a new app. */
  launchApp(beforeLaunch?: () => Promise<void>): Promise<void>;
  /** Resolves after the app's commands have finished and their result has been rendered. */
  waitUntilIdle(): Promise<void>;
}

function waitForPaint(): Promise<void> {
  return new Promise(resolve => requestAnimationFrame(() => setTimeout(resolve, 0)));
}

export function createAppRunner(simulator: Simulator, reactRoot: Root): AppRunner {
  const services = createPreviewServices(simulator);
  const launchQueue = new PQueue({ concurrency: 1 });
  let app: ReturnType<typeof createApp> | null = null;

  async function waitUntilIdle() {
    await app?.waitUntilIdle();
    await waitForPaint();
  }

  async function stopApp() {
    flushSync(() => reactRoot.render(null));
    simulator.fakes.stopProcess();
    simulator.setShareRequest(null);
    await app?.waitUntilIdle();
  }

  async function startApp() {
    app = createApp(services);
    reactRoot.render(<app.Root />);
    await waitUntilIdle();
  }

  return {
    launchApp: beforeLaunch =>
      launchQueue.add(async () => {
        await stopApp();
        try {
          await beforeLaunch?.();
          await simulator.saveChanges();
        } finally {
          await startApp();
        }
      }),
    waitUntilIdle,
  };
}
