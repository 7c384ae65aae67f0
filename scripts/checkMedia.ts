// Usage: npm run check:media -- <directory with expected.tsv>
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { checkVideo } from './media/checkVideo';
import { readExpectations } from './media/readExpectations';

async function checkDirectory(directory: string): Promise<void> {
  const expectations = readExpectations(directory);
  const outputDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'check-media-'));
  let failedCount = 0;
  for (const expected of expectations) {
    try {
      const videoPath = path.resolve(directory, expected.file);
      console.log(
        `ok    ${expected.file}: ${await checkVideo(videoPath, expected, outputDirectory)}`,
      );
    } catch (error) {
      failedCount++;
      console.log(`FAIL  ${expected.file}: ${error instanceof Error ? error.message : error}`);
    }
  }
  fs.rmSync(outputDirectory, { recursive: true });
  console.log(`${expectations.length - failedCount} passed, ${failedCount} failed`);
  if (failedCount > 0) process.exitCode = 1;
}

const [directory] = process.argv.slice(2);
if (directory) {
  void checkDirectory(directory);
} else {
  console.error('Usage: npm run check:media -- <directory with expected.tsv>');
  process.exitCode = 2;
}
