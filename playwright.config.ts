import { defineConfig } from '@playwright/test';
import { findChromium } from './test/browser/support/findChromium';

const port = process.env.PREVIEW_PORT ?? '5183';
const baseURL = `http://localhost:${port}`;

export default defineConfig({
  testDir: 'test/browser',
  testMatch: '**/*.spec.ts',
  // Runs with different ports share nothing, so they can overlap.
  outputDir: `test-results/${port}`,
  // Gestures and playback run in real time, which parallel browsers would disturb.
  workers: 1,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    baseURL,
    viewport: { width: 390, height: 844 },
    colorScheme: 'dark',
    locale: 'en-US',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: [
        '--disable-background-networking',
        '--disable-component-update',
        '--disable-quic',
        '--disable-sync',
      ],
    },
  },
  webServer: {
    command: 'npm run dev -- --mode test --strictPort',
    cwd: __dirname,
    env: { PREVIEW_PORT: port },
    url: baseURL,
    timeout: 120_000,
  },
});
