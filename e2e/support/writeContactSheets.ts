import { existsSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';
import type { Browser } from '@playwright/test';

export interface Screenshot {
  filePath: string;
  width: number;
}

const MAX_SHEET_WIDTH = 2000;
const GAP = 8;

function splitIntoRows(screenshots: Screenshot[]): Screenshot[][] {
  const rows: Screenshot[][] = [];
  for (const screenshot of screenshots) {
    const lastRow = rows.at(-1);
    if (lastRow && measureRowWidth([...lastRow, screenshot]) <= MAX_SHEET_WIDTH) lastRow.push(screenshot);
    else rows.push([screenshot]);
  }
  return rows;
}

function measureRowWidth(row: Screenshot[]): number {
  return row.reduce((rowWidth, { width }) => rowWidth + width + GAP, GAP);
}

function renderFigure({ filePath, width }: Screenshot): string {
  const imageUrl = `data:image/png;base64,${readFileSync(filePath, 'base64')}`;
  return `<div style="width: ${width}px">${path.parse(filePath).name}<br><img width="${width}" src="${imageUrl}"></div>`;
}

function deleteEarlierSheets(pathPrefix: string): void {
  for (let sheetNumber = 1; existsSync(`${pathPrefix}-${sheetNumber}.png`); sheetNumber += 1) {
    rmSync(`${pathPrefix}-${sheetNumber}.png`);
  }
}

/** Sets the screenshots side by side in `<pathPrefix>-1.png`, `-2.png` and so on. Returns those paths. */
export async function writeContactSheets(
  browser: Browser,
  screenshots: Screenshot[],
  pathPrefix: string,
): Promise<string[]> {
  deleteEarlierSheets(pathPrefix);
  const page = await browser.newPage();
  const sheetPaths: string[] = [];
  for (const row of splitIntoRows(screenshots)) {
    const sheetPath = `${pathPrefix}-${sheetPaths.length + 1}.png`;
    await page.setViewportSize({ width: measureRowWidth(row), height: 100 });
    await page.setContent(
      `<body style="display: flex; gap: ${GAP}px; margin: ${GAP}px; background: #8b8ba3; font: 14px sans-serif">
        ${row.map(renderFigure).join('')}
      </body>`,
    );
    await page.screenshot({ path: sheetPath, fullPage: true });
    sheetPaths.push(sheetPath);
  }
  await page.close();
  return sheetPaths;
}
