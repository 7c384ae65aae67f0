import { defineConfig } from '@playwright/test';

import { previewConfig } from '../support/previewConfig';

const HEIGHTS_BY_WIDTH: Record<string, number> = { 320: 568, 390: 844, 430: 932 };

// One project per width. `npm run screenshots -- --project 390` selects one.
export default defineConfig(previewConfig, {
  testDir: '.',
  outputDir: '../../test-results/screenshots',
  fullyParallel: true,
  projects: Object.entries(HEIGHTS_BY_WIDTH).map(([width, height]) => ({
    name: width,
    use: { viewport: { width: Number(width), height }, deviceScaleFactor: 2 },
  })),
});
