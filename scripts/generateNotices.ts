// Lists the open-source components of the phone app: the packages in its release bundles, its
// autolinked packages, and the fonts and native libraries that those packages embed.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { format, resolveConfig } from 'prettier';

import licenseTexts from '@/screens/settings/licenseTexts.json';

import embeddedComponents from './native/embeddedComponents.json';
import {
  exportBundleSources,
  listNativeDirectories,
  PLATFORMS,
  PROJECT_ROOT,
} from './native/expoCli';
import { findPackages, type PackageInfo } from './native/packages';

type Notice = {
  name: string;
  version: string;
  license: string;
  copyright?: string;
  sourceUrl?: string;
};

const OUTPUT_PATH = path.join(PROJECT_ROOT, 'src/screens/settings/notices.json');

function readCopyright(directory: string): string | undefined {
  const fileName = readdirSync(directory).find((name) => /^licen[cs]e(\.\w+)?$/i.test(name));
  if (!fileName) return undefined;
  const text = readFileSync(path.join(directory, fileName), 'utf8');
  return text.match(/^Copyright (\(c\)|©|\d).*$/gim)?.join('; ');
}

function createNotice({ directory, name, version, license }: PackageInfo): Notice {
  return {
    name,
    version,
    // A font package names its font's license second, and the font has its own notice.
    license: license.split(' AND ')[0],
    copyright: readCopyright(directory),
    // The MPL requires a statement of where the source code is available.
    sourceUrl: license.startsWith('MPL')
      ? `https://www.npmjs.com/package/${name}/v/${version}`
      : undefined,
  };
}

async function generateNotices(): Promise<void> {
  const filePaths = PLATFORMS.flatMap((platform) => [
    ...exportBundleSources(platform),
    ...listNativeDirectories(platform),
  ]);
  const packageNotices = findPackages(filePaths).map(createNotice);
  const noticesByName = new Map<string, Notice>(
    [...packageNotices, ...embeddedComponents].map((notice) => [notice.name, notice]),
  );
  const notices = [...noticesByName.values()].sort((a, b) => a.name.localeCompare(b.name, 'en'));

  for (const { name, license } of notices) {
    if (!(license in licenseTexts)) {
      throw new Error(`licenseTexts.json has no text for license (${license}) of ${name}`);
    }
  }

  const options = { ...(await resolveConfig(OUTPUT_PATH)), filepath: OUTPUT_PATH };
  writeFileSync(OUTPUT_PATH, await format(JSON.stringify(notices), options));
}

void generateNotices();
