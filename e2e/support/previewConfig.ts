import type { PlaywrightTestConfig } from '@playwright/test';
import path from 'node:path';
import which from 'which';

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser'];
const port = process.env.PREVIEW_PORT ?? '8082';
const baseURL = `http://localhost:${port}`;

function findChromium(): string {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    CHROMIUM_COMMANDS.map((command) => which.sync(command, { nothrow: true })).find(Boolean);
  if (!executablePath) throw new Error('chromium is not on PATH, and CHROMIUM_PATH is not set');
  return executablePath;
}

/** The browser and the server that the tests and the screenshot script share. */
export const previewConfig: PlaywrightTestConfig = {
  // The first page load also waits for Metro to build the bundle.
  timeout: 180_000,
  expect: { timeout: 15_000 },
  workers: 2,
  reporter: 'list',
  use: {
    baseURL,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    actionTimeout: 15_000,
    permissions: ['microphone'],
    launchOptions: {
      executablePath: findChromium(),
      args: [
        '--disable-gpu',
        '--disable-quic',
        '--no-first-run',
        '--disable-background-networking',
        '--disable-component-update',
        '--disable-sync',
      ],
    },
  },
  webServer: {
    command: `npm run dev -- --port ${port}`,
    cwd: path.resolve(__dirname, '../..'),
    url: baseURL,
    // With CI set, Metro does not watch files, so an edit cannot reload a page during a test.
    env: { CI: '1' },
    reuseExistingServer: process.env.PREVIEW_PORT !== undefined,
    timeout: 120_000,
  },
};
