import { spawn, type ChildProcess, type SpawnOptions } from 'node:child_process';
import path from 'node:path';
import { readEnvironmentVariable } from './readEnvironmentVariable';

export const PREVIEW_PORT = readEnvironmentVariable('PORT') ?? '8081';
export const PREVIEW_ORIGIN = `http://localhost:${PREVIEW_PORT}`;

const EXPO_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  // Without this, the CLI downloads the React Native DevTools shell.
  EXPO_UNSTABLE_HEADLESS: '1',
  // The root tsconfig.json covers dev/, so the CLI must not generate a second one.
  EXPO_NO_TYPESCRIPT_SETUP: '1',
};

/** Starts Metro for the preview on the loopback interface. `expoArguments` go to `expo start`. */
export function spawnPreviewServer(expoArguments: string[], options: SpawnOptions): ChildProcess {
  const expoCliPath = require.resolve('expo/bin/cli');
  const projectRoot = path.dirname(__dirname);
  return spawn(
    process.execPath,
    [expoCliPath, 'start', projectRoot, '--localhost', '--port', PREVIEW_PORT, ...expoArguments],
    { ...options, env: { ...process.env, ...EXPO_ENVIRONMENT, ...options.env } },
  );
}
