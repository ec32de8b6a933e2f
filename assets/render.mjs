// Renders the PNGs from icon.svg: `node assets/render.mjs`. CHROMIUM_PATH picks a browser other than Playwright's own.
import { readFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { chromium } from '@playwright/test';

// iOS rounds the app icon itself, and refuses one with transparent corners.
const pictures = [
  { file: 'icon.png', size: 1024, rounded: false },
  { file: 'splash.png', size: 512, rounded: true },
  { file: 'favicon.png', size: 96, rounded: true },
];

const beside = file => fileURLToPath(new URL(file, import.meta.url));

async function render() {
  const svg = await readFile(beside('icon.svg'), 'utf8');
  const browser = await chromium.launch({ executablePath: process.env.CHROMIUM_PATH });
  for (const { file, size, rounded } of pictures) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(`<style>body { margin: 0 } svg { display: block; border-radius: ${rounded ? 22 : 0}% }</style>${svg}`);
    await page.screenshot({ path: beside(file), omitBackground: rounded });
  }
  await browser.close();
}

render();
