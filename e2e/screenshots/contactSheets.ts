import { readFileSync, rmSync } from "node:fs";
import path from "node:path";

import type { Browser } from "@playwright/test";

const STYLE = `
  body { margin: 0; font: 600 22px Inter, sans-serif; background: #c8c8ce; }
  main { display: inline-grid; gap: 10px; padding: 10px; }
  figure { margin: 0; width: min-content; }
  figcaption { width: 0; min-width: 100%; overflow: hidden; white-space: nowrap; }
  img { display: block; }`;
const COLUMN_COUNT = 5;
const IMAGES_PER_SHEET = 2 * COLUMN_COUNT;

function buildFigure(file: string): string {
  const source = `data:image/png;base64,${readFileSync(file, "base64")}`;
  const caption = path.basename(file, ".png");
  return `<figure><figcaption>${caption}</figcaption><img src="${source}"></figure>`;
}

/** Replaces `outputDirectory` with labelled grids of `files`, named `01.png` and so on. */
export async function writeContactSheets(
  browser: Browser,
  files: string[],
  outputDirectory: string,
): Promise<void> {
  rmSync(outputDirectory, { recursive: true, force: true });
  const page = await browser.newPage({ isMobile: false, viewport: { width: 2100, height: 1800 } });
  for (let start = 0; start < files.length; start += IMAGES_PER_SHEET) {
    const figures = files.slice(start, start + IMAGES_PER_SHEET).map(buildFigure);
    const columns = `grid-template-columns: repeat(${COLUMN_COUNT}, auto)`;
    await page.setContent(`<style>${STYLE}</style><main style="${columns}">${figures.join("")}`);
    const sheetNumber = String(start / IMAGES_PER_SHEET + 1).padStart(2, "0");
    await page.locator("main").screenshot({ path: `${outputDirectory}/${sheetNumber}.png` });
  }
  await page.close();
}
