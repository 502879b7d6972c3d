import { defineConfig } from '@playwright/test';

export default defineConfig({
  outputDir: '../../test-results/browser',
  reporter: 'list',
  fullyParallel: true,
  // Audio runs in real time, and more browsers than this starve it on a small machine.
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 15_000 },
});
