import { buildSync, type BuildOptions } from 'esbuild';
import { createHash } from 'node:crypto';
import { mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { basename, dirname, join } from 'node:path';

export const PAGE_PATH = join(__dirname, '../assets/generated/pdf-viewer.html');

const PDFJS_DIRECTORY = dirname(require.resolve('pdfjs-dist/package.json'));

function bundleFile(entryPath: string, options: BuildOptions = {}): string {
  const { outputFiles = [] } = buildSync({
    entryPoints: [entryPath],
    bundle: true,
    minify: true,
    write: false,
    format: 'iife',
    target: ['chrome125', 'safari18'],
    // The icons of pdf.js belong to tools that this page does not show.
    loader: { '.svg': 'empty', '.gif': 'empty' },
    logLevel: 'error',
    ...options,
  });
  return outputFiles.map(({ text }) => text).join('');
}

function listPackageFiles(directoryName: string, namePattern: RegExp): string[] {
  const directory = join(PDFJS_DIRECTORY, directoryName);
  return readdirSync(directory)
    .filter((name) => namePattern.test(name))
    .map((name) => join(directory, name));
}

function renderEmbeddedFile(fileName: string, bytes: Buffer): string {
  return `<script type="application/octet-stream" id="${fileName}">${bytes.toString('base64')}</script>`;
}

function renderEmbeddedFiles(): string[] {
  const worker = bundleFile(join(PDFJS_DIRECTORY, 'legacy/build/pdf.worker.mjs'));
  const filePaths = [
    // Without these decoders, scans are drawn as blank pages.
    ...listPackageFiles('wasm', /^(jbig2|openjpeg)\.wasm$/),
    ...listPackageFiles('standard_fonts', /\.(pfb|ttf)$/),
    ...listPackageFiles('cmaps', /\.bcmap$/),
  ];
  return [
    renderEmbeddedFile('worker.js', Buffer.from(worker)),
    ...filePaths.map((path) => renderEmbeddedFile(basename(path), readFileSync(path))),
  ];
}

function renderLicenses(): string {
  const licenses = ['.', 'wasm', 'standard_fonts', 'cmaps']
    .flatMap((directoryName) => listPackageFiles(directoryName, /^LICENSE(?!.*(QCMS|QUICKJS))/))
    .map((path) => readFileSync(path, 'utf8'));
  return `<script type="text/plain" id="licenses">${licenses.join('\n\n')}</script>`;
}

/** Allows the page's own scripts and what they make in memory, and no request of any kind. */
function createContentSecurityPolicy(scripts: string[]): string {
  const hashes = scripts.map((script) => `'sha256-${createHash('sha256').update(script).digest('base64')}'`);
  return [
    "default-src 'none'",
    `script-src ${hashes.join(' ')} 'wasm-unsafe-eval'`,
    'worker-src blob:',
    "style-src 'unsafe-inline'",
    'img-src blob: data:',
    'font-src data:',
    "base-uri 'none'",
    "form-action 'none'",
  ].join('; ');
}

/** Writes the viewer to `PAGE_PATH`, as one HTML file that needs no other. */
export function buildPage(): void {
  const scripts = [
    bundleFile(join(__dirname, 'main.ts')),
    bundleFile(join(__dirname, 'start.ts'), { target: 'es2015' }),
  ];
  const html = `<!doctype html>
<html>
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${createContentSecurityPolicy(scripts)}">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>PDF</title>
<style>${bundleFile(join(__dirname, 'page.css'))}</style>
</head>
<body>
<div id="container" tabindex="0"><div class="pdfViewer"></div></div>
${renderEmbeddedFiles().join('\n')}
${renderLicenses()}
${scripts.map((script) => `<script>${script}</script>`).join('\n')}
</body>
</html>
`;
  mkdirSync(dirname(PAGE_PATH), { recursive: true });
  writeFileSync(PAGE_PATH, html);
}

if (require.main === module) buildPage();
