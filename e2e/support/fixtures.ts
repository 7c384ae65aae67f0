import { test as baseTest, expect } from '@playwright/test';

import { PreviewPage } from './PreviewPage';

type TestFixtures = { preview: PreviewPage; browserProblems: string[] };

type WorkerFixtures = {
  /** A WAV file that Chromium loops as its microphone. Without one, a meow is synthesized. */
  microphoneWavPath: string | undefined;
};

export { expect };

export const test = baseTest.extend<TestFixtures, WorkerFixtures>({
  microphoneWavPath: [undefined, { option: true, scope: 'worker' }],

  launchOptions: async ({ launchOptions, microphoneWavPath }, provide) => {
    const microphoneArgs = microphoneWavPath
      ? [
          '--use-fake-device-for-media-stream',
          `--use-file-for-fake-audio-capture=${microphoneWavPath}`,
        ]
      : [];
    await provide({ ...launchOptions, args: [...(launchOptions.args ?? []), ...microphoneArgs] });
  },

  preview: async ({ page, microphoneWavPath }, provide) => {
    // A test never records from the machine's own microphone.
    if (!microphoneWavPath) {
      await page.addInitScript(() => sessionStorage.setItem('microphoneSynthesized', 'true'));
    }
    await provide(new PreviewPage(page));
  },

  // Fails each test that logs a warning or an error, or that contacts another origin.
  browserProblems: [
    async ({ context, page, baseURL }, provide) => {
      const problems: string[] = [];
      function checkUrl(url: string): void {
        // The origin of a blob: URL is that of its page, and a data: URL has none.
        const { origin } = new URL(url.replace(/^ws/, 'http'));
        if (origin !== baseURL && origin !== 'null') problems.push(`request: ${url}`);
      }

      context.on('request', (request) => checkUrl(request.url()));
      page.on('websocket', (socket) => checkUrl(socket.url()));
      context.on('weberror', (webError) => problems.push(`uncaught: ${webError.error().stack}`));
      context.on('console', (message) => {
        const type = message.type();
        if (type === 'warning' || type === 'error') problems.push(`${type}: ${message.text()}`);
      });

      await provide(problems);
      expect(problems, 'console problems and requests to other origins').toEqual([]);
    },
    { auto: true },
  ],
});
