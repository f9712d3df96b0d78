import { PREVIEW_ORIGIN } from '../../dev/scripts/previewServer';

/** Requests the page's script once, because Metro's first build takes longer than a page load may. */
export default async function buildPreviewBundle(): Promise<void> {
  const html = await (await fetch(PREVIEW_ORIGIN)).text();
  const scriptPath = /<script src="([^"]+)"/.exec(html)?.[1];
  if (!scriptPath) throw new Error(`The page at ${PREVIEW_ORIGIN} has no script element`);

  const response = await fetch(PREVIEW_ORIGIN + scriptPath);
  const body = await response.text();
  if (!response.ok) throw new Error(`Metro returned ${response.status}: ${body.slice(0, 2000)}`);
}
