import { defineConfig } from '@playwright/test';
import browserTestConfig from '../../playwright.config';

const SIZES = {
  phone: { width: 390, height: 844 },
  small: { width: 320, height: 568 },
  landscape: { width: 844, height: 390 },
  tablet: { width: 820, height: 1180 },
  'large-text': { width: 390, height: 844, fontScale: 2 },
};

export default defineConfig({
  ...browserTestConfig,
  testDir: '.',
  outputDir: '../../test-results/screenshots',
  fullyParallel: true,
  workers: '50%',
  reporter: 'dot',
  projects: Object.entries(SIZES).map(([name, { fontScale = 1, ...viewport }]) => ({
    name,
    metadata: { fontScale },
    use: { viewport, deviceScaleFactor: 2 },
  })),
});
