import { chromium } from '@playwright/test';
import { getChromiumLaunchOptions } from './chromium';

/** Prints a self-contained document, with scripts and requests blocked. Its `@page` rule sets the paper. */
export async function printHtmlToPdf(html: string): Promise<Buffer> {
  const browser = await chromium.launch(getChromiumLaunchOptions());
  try {
    const page = await browser.newPage({ javaScriptEnabled: false, offline: true });
    await page.setContent(html);
    return await page.pdf({ preferCSSPageSize: true, printBackground: true });
  } finally {
    await browser.close();
  }
}
