// Draws the app's icons into assets/ and public/: the dial's arc and thumb over a rising sun.
const { writeFileSync } = require('node:fs');
const { chromium } = require('@playwright/test');
const launchOptions = require('./chromium');

const GLYPH = `
  <g fill="none" stroke="#fff" stroke-width="7" stroke-linecap="round">
    <path d="M20 63A30 30 0 0 1 59.3 34.5" />
    <path d="M77.4 50.8A30 30 0 0 1 80 63" opacity="0.5" />
  </g>
  <circle cx="70.1" cy="40.7" r="6" fill="#fff" />
  <path d="M36 64.5a14 14 0 0 1 28 0q0 2 -2 2h-24q-2 0 -2 -2z" fill="#FCD34D" />`;

const ground = (radius) => `
  <linearGradient id="violet" x2="1" y2="1">
    <stop offset="0" stop-color="#9B6DFA" /><stop offset="1" stop-color="#6425D0" />
  </linearGradient>
  <rect width="100" height="100" rx="${radius}" fill="url(#violet)" />`;

const ICONS = {
  'assets/icon': { size: 1024, art: ground(0) + GLYPH },
  'assets/mark': { size: 384, art: ground(26) + GLYPH },
  // Android keeps only the middle 61% of an adaptive icon clear of its mask.
  'assets/adaptive-icon': {
    size: 1024,
    art: `<g transform="translate(17 17) scale(0.66)">${GLYPH}</g>`,
  },
  'public/icons/rounded-192': { size: 192, art: ground(26) + GLYPH },
  'public/icons/rounded-512': { size: 512, art: ground(26) + GLYPH },
  'public/icons/square-512': { size: 512, art: ground(0) + GLYPH },
};

async function drawIcons() {
  const svg = `<svg viewBox="0 0 100 100">${ICONS['assets/mark'].art.replace(/\s+/g, ' ').replace(/> </g, '><').trim()}</svg>`;
  writeFileSync('assets/mark.json', `${JSON.stringify({ svg }, null, 2)}\n`);

  const browser = await chromium.launch(launchOptions);
  for (const [name, { size, art }] of Object.entries(ICONS)) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(`<svg viewBox="0 0 100 100" style="position:fixed;inset:0">${art}</svg>`);
    await page.screenshot({ path: `${name}.png`, omitBackground: name !== 'assets/icon' });
  }
  await browser.close();
}

drawIcons();
