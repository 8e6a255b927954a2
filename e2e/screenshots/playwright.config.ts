import { defineConfig } from '@playwright/test';
import baseConfig from '../../playwright.config';

const VIEWPORTS = [
  { width: 320, height: 568 },
  { width: 390, height: 844 },
  { width: 430, height: 932 },
  { width: 820, height: 1180 },
];

export default defineConfig({
  ...baseConfig,
  testDir: '.',
  testMatch: 'captureScreens.ts',
  webServer: { ...baseConfig.webServer, cwd: '../..' },
  projects: ['light', 'dark'].flatMap(colorScheme =>
    VIEWPORTS.map(viewport => ({
      name: `${colorScheme}-${viewport.width}`,
      use: {
        colorScheme,
        viewport,
        deviceScaleFactor: 2,
        contextOptions: { reducedMotion: 'reduce' },
      },
    })),
  ),
});
