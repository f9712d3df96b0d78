import { existsSync } from 'node:fs';
import path from 'node:path';
import type { LaunchOptions } from '@playwright/test';
import { readEnvironmentVariable } from './readEnvironmentVariable';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'chrome.exe'];

function findChromiumPath(): string {
  const directories = (readEnvironmentVariable('PATH') ?? '').split(path.delimiter);
  const candidatePaths = EXECUTABLE_NAMES.flatMap((name) =>
    directories.map((directory) => path.join(directory, name)),
  );
  const chromiumPath = readEnvironmentVariable('CHROMIUM_PATH') ?? candidatePaths.find(existsSync);
  if (chromiumPath === undefined) {
    throw new Error(`None of ${EXECUTABLE_NAMES.join(', ')} is on PATH; set CHROMIUM_PATH to the executable`);
  }
  return chromiumPath;
}

/** Returns the options for the installed Chromium, with its background requests turned off. */
export function getChromiumLaunchOptions(): LaunchOptions {
  return {
    executablePath: findChromiumPath(),
    args: [
      '--disable-gpu',
      '--disable-quic',
      '--no-first-run',
      '--disable-background-networking',
      '--disable-component-update',
      '--disable-sync',
    ],
  };
}
