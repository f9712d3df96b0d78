import { resolve } from 'node:path';

/** npm runs a script in the project's root, and keeps the caller's directory in INIT_CWD. */
export function resolveArgument(path: string): string {
  return resolve(process.env.INIT_CWD ?? '.', path);
}
