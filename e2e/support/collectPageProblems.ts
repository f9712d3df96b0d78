import type { BrowserContext } from '@playwright/test';
import { PREVIEW_ORIGIN } from '../../dev/scripts/previewServer';
import { RENDER_CRASH_MESSAGE } from '../../dev/scenarios/scenarioNames';

function isExternalUrl(url: URL): boolean {
  return url.protocol.startsWith('http') && url.origin !== PREVIEW_ORIGIN;
}

/** Returns a list that grows with each uncaught error and each external request, which is blocked. */
export async function collectPageProblems(context: BrowserContext): Promise<string[]> {
  const problems: string[] = [];
  context.on('weberror', (webError) => {
    const { message } = webError.error();
    if (message !== RENDER_CRASH_MESSAGE) problems.push(`Uncaught error: ${message}`);
  });
  await context.route(isExternalUrl, (route) => {
    problems.push(`External request: ${route.request().url()}`);
    return route.abort();
  });
  return problems;
}
