import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { findChromium } from './support/findChromium';

const PREVIEW_PORT = 8082;
const PREVIEW_DIRECTORY = 'dist/preview';

// Set PREVIEW_URL to test the server of `npm run dev` and skip the production export.
const { PREVIEW_URL }: NodeJS.Dict<string> = process.env;

const screenshotProjects = (['light', 'dark'] as const).flatMap((colorScheme) => [
  { name: `screenshots-${colorScheme}`, use: { colorScheme } },
  {
    name: `screenshots-${colorScheme}-narrow`,
    use: { colorScheme, viewport: { width: 320, height: 640 } },
  },
]);

export default defineConfig({
  outputDir: '../../tmp/playwright',
  fullyParallel: true,
  forbidOnly: true,
  workers: Math.min(4, availableParallelism()),
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: PREVIEW_URL ?? `http://localhost:${PREVIEW_PORT}`,
    actionTimeout: 20_000,
    navigationTimeout: 120_000,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'UTC',
    screenshot: 'only-on-failure',
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: {
      executablePath: findChromium(),
      args: ['--disable-gpu', '--disable-quic', '--disable-sync'],
    },
  },
  projects: [
    { name: 'flows', testDir: 'flows' },
    ...screenshotProjects.map((project) => ({
      ...project,
      testDir: 'screenshots',
      timeout: 400_000,
    })),
  ],
  webServer: PREVIEW_URL
    ? undefined
    : {
        command: `expo export --platform web --output-dir ${PREVIEW_DIRECTORY} && tsx apps/mobile-e2e/support/servePreview.ts ${PREVIEW_DIRECTORY} ${PREVIEW_PORT}`,
        cwd: '../..',
        env: { EXPO_OFFLINE: '1' },
        port: PREVIEW_PORT,
        timeout: 600_000,
      },
});
