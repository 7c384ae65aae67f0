import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

export const PROJECT_ROOT = path.join(__dirname, '../..');
export const PLATFORMS = ['ios', 'android'] as const;
export type PlatformName = (typeof PLATFORMS)[number];

const PREBUILD_INPUTS = ['app.json', 'package.json', 'assets', 'modules', 'plugins'];

export function readJson<T>(...segments: string[]): T {
  return JSON.parse(readFileSync(path.join(...segments), 'utf8'));
}

function runScript(scriptId: string, args: string[], cwd = PROJECT_ROOT): string {
  return execFileSync(process.execPath, [require.resolve(scriptId), ...args], {
    cwd,
    encoding: 'utf8',
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}

function createTempDirectory(): string {
  const directory = mkdtempSync(path.join(tmpdir(), 'cat-meow-diary-'));
  process.on('exit', () => rmSync(directory, { recursive: true }));
  return directory;
}

/** Generates `ios/` and `android/` in a temporary copy of the project, and returns its path. */
export function runPrebuild(): string {
  const directory = createTempDirectory();
  for (const name of PREBUILD_INPUTS) {
    cpSync(path.join(PROJECT_ROOT, name), path.join(directory, name), { recursive: true });
  }
  const modulesPath = path.join(PROJECT_ROOT, 'node_modules');
  symlinkSync(modulesPath, path.join(directory, 'node_modules'), 'junction');
  runScript('expo/bin/cli', ['prebuild', '--no-install'], directory);
  return directory;
}

/** Exports a release bundle, and returns the paths of its sources, relative to the project. */
export function exportBundleSources(platform: PlatformName): string[] {
  const directory = createTempDirectory();
  const args = ['export', '--platform', platform, '--source-maps', '--output-dir', directory];
  // React Native ships no Hermes compiler for Linux on Arm.
  if (process.platform === 'linux' && process.arch === 'arm64') args.push('--no-bytecode');
  runScript('expo/bin/cli', args);

  const bundleDirectory = path.join(directory, '_expo/static/js', platform);
  return readdirSync(bundleDirectory)
    .filter((name) => name.endsWith('.map'))
    .flatMap((name) => readJson<{ sources: string[] }>(bundleDirectory, name).sources)
    .map((source) => source.replace(/^\//, ''));
}

type ExpoModule = {
  packageName: string;
  appDelegateSubscribers?: string[];
  pods?: { podspecDir: string }[];
  projects?: { sourceDir: string }[];
};

export function listExpoModules(platform: PlatformName): ExpoModule[] {
  const args = ['resolve', '--platform', platform === 'ios' ? 'apple' : platform, '--json'];
  return JSON.parse(runScript('expo/bin/autolinking', args)).modules;
}

/** The native source directory of each autolinked Expo module and React Native library. */
export function listNativeDirectories(platform: PlatformName): string[] {
  const args = ['react-native-config', '--platform', platform, '--json'];
  const libraries: Record<string, { root: string }> = JSON.parse(
    runScript('expo/bin/autolinking', args),
  ).dependencies;
  return [
    ...Object.values(libraries).map(({ root }) => path.join(root, platform)),
    ...listExpoModules(platform).flatMap(({ pods = [], projects = [] }) => [
      ...pods.map(({ podspecDir }) => podspecDir),
      ...projects.map(({ sourceDir }) => sourceDir),
    ]),
  ];
}
