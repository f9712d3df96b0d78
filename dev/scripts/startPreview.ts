import { PREVIEW_ORIGIN, spawnPreviewServer } from './previewServer';

console.log(`Preview:          ${PREVIEW_ORIGIN}`);
console.log(`With sample data: ${PREVIEW_ORIGIN}/?scenario=sample\n`);

const server = spawnPreviewServer(process.argv.slice(2), { stdio: 'inherit' });
server.on('exit', (exitCode) => process.exit(exitCode ?? 0));
process.on('SIGINT', () => server.kill('SIGINT'));
process.on('SIGTERM', () => server.kill('SIGTERM'));
