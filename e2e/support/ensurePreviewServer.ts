import { setTimeout as waitMs } from 'node:timers/promises';
import { PREVIEW_ORIGIN, spawnPreviewServer } from '../../dev/scripts/previewServer';
import buildPreviewBundle from './buildPreviewBundle';

const POLL_INTERVAL_MS = 500;

function isServerListening(): Promise<boolean> {
  return fetch(PREVIEW_ORIGIN).then(
    () => true,
    () => false,
  );
}

async function startServer(): Promise<void> {
  // CI turns Metro's file watcher off.
  const server = spawnPreviewServer(['--no-dev', '--minify', '--max-workers', '2'], {
    stdio: ['ignore', 'ignore', 'ignore'],
    env: { ...process.env, CI: '1' },
  });
  server.unref();
  process.on('exit', () => server.kill());

  while (!(await isServerListening())) {
    if (server.exitCode !== null) {
      throw new Error(`The preview server exited with code ${server.exitCode}; \`npm run dev\` shows why`);
    }
    await waitMs(POLL_INTERVAL_MS);
  }
}

/** Uses the running preview server, or starts one that stops with this process. */
export async function ensurePreviewServer(): Promise<void> {
  if (!(await isServerListening())) await startServer();
  await buildPreviewBundle();
}
