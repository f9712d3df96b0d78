import { resolve } from 'node:path';
import { readEnvironmentVariable } from './readEnvironmentVariable';

/** npm runs a script in the project's root, and keeps the caller's directory in INIT_CWD. */
export function resolveArgument(path: string): string {
  return resolve(readEnvironmentVariable('INIT_CWD') ?? '.', path);
}
