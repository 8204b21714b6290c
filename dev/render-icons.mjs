// Renders the PNG icons in assets/ from assets/icon.svg. Usage: node dev/render-icons.mjs
import { readFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';

import { chromium } from '@playwright/test';

const ASSETS_DIRECTORY = new URL('../assets/', import.meta.url);

const ICONS = [
  { fileName: 'icon.png', size: 1024, markScale: 1, color: '#FFFFFF', isOpaque: true },
  // Android masks an adaptive icon to a circle of 66/108 of its width.
  { fileName: 'adaptive-icon.png', size: 1024, markScale: 0.68, color: '#FFFFFF' },
  { fileName: 'splash-icon.png', size: 1024, markScale: 1, color: '#287B5F' },
  { fileName: 'notification-icon.png', size: 96, markScale: 1.26, color: '#FFFFFF' },
];

const svg = await readFile(new URL('icon.svg', ASSETS_DIRECTORY), 'utf8');
const browser = await chromium.launch({ executablePath: process.env.CHROMIUM_PATH });

for (const { fileName, size, markScale, color, isOpaque = false } of ICONS) {
  const page = await browser.newPage({ viewport: { width: size, height: size } });
  await page.setContent(`<style>
    body { margin: 0 }
    svg { display: block }
    #background { opacity: ${isOpaque ? 1 : 0} }
    #mark { color: ${color}; transform: scale(${markScale}); transform-origin: center }
  </style>${svg}`);
  await page.screenshot({
    path: fileURLToPath(new URL(fileName, ASSETS_DIRECTORY)),
    omitBackground: !isOpaque,
  });
}

await browser.close();
