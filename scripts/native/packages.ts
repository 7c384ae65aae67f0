import path from 'node:path';

import { PROJECT_ROOT, readJson } from './expoCli';

export type PackageInfo = { directory: string; name: string; version: string; license: string };

const PACKAGE_DIRECTORY_PATTERN = /^.*node_modules\/(@[^/]+\/)?[^/]+/;

/** The installed packages that contain `filePaths`, once each. */
export function findPackages(filePaths: string[]): PackageInfo[] {
  const directories = filePaths.flatMap((filePath) => {
    const match = PACKAGE_DIRECTORY_PATTERN.exec(filePath.replaceAll(path.sep, '/'));
    return match ? [path.resolve(PROJECT_ROOT, match[0])] : [];
  });
  return [...new Set(directories)].map((directory) => {
    const { name, version, license } = readJson<PackageInfo>(directory, 'package.json');
    return { directory, name, version, license };
  });
}
