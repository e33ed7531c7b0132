import { createRequire } from 'node:module';
import { join } from 'node:path';
import { ROOT_DIRECTORY, runBuild } from './serverProcess';

const EXPO_CLI = createRequire(import.meta.url).resolve('expo/bin/cli');
const EXPO_ENV = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

export const DEMO_WEB_DIRECTORY = join(ROOT_DIRECTORY, 'dev/dist');
export const NATIVE_BUNDLE_DIRECTORY = join(ROOT_DIRECTORY, 'app/.expo/native-bundles');

/** Exports share nativewind's generated files, so they must not run concurrently. */
function exportApp(workspace: 'app' | 'dev', args: string[]) {
  return runBuild([EXPO_CLI, 'export', ...args], EXPO_ENV, join(ROOT_DIRECTORY, workspace));
}

export function buildDemoWebApp() {
  return exportApp('dev', ['--platform=web']);
}

/** Without bytecode, because the Hermes compiler does not run on Arm Linux. */
export function buildNativeBundles() {
  return exportApp('app', [
    '--platform=ios',
    '--platform=android',
    '--no-bytecode',
    '--no-minify',
    '--source-maps',
    `--output-dir=${NATIVE_BUNDLE_DIRECTORY}`,
  ]);
}

export function buildProductionWebApp() {
  return runBuild(['app/scripts/buildWeb.mjs']);
}
