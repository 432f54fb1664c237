// Renders the icon and splash PNGs in assets/ from assets/logo.svg.

const fs = require('node:fs');
const path = require('node:path');
const { chromium } = require('@playwright/test');

const { light } = require('../src/constants/colors.json');
const { findChromium } = require('./findChromium');

const ASSETS_DIRECTORY = path.join(__dirname, '../assets');
const LOGO_SVG = fs.readFileSync(path.join(ASSETS_DIRECTORY, 'logo.svg'), 'utf8');
const GRADIENT = `linear-gradient(${light.gradientStart}, ${light.gradientMiddle}, ${light.gradientEnd})`;

// A white silhouette of the logo. In the mask, the black outline of each stone becomes a gap.
const MONOCHROME_LOGO_SVG = `
  <svg viewBox="0 0 120 120">
    <style>
      mask svg > * { display: none; }
      mask svg > path { display: inline; fill: white; stroke: black; stroke-width: 7; paint-order: stroke; }
    </style>
    <mask id="stones">${LOGO_SVG}</mask>
    <rect width="120" height="120" fill="white" mask="url(#stones)" />
  </svg>`;

/** Keeps the logo inside the safe zone of an adaptive icon: a circle of 66 dp on a 108 dp layer. */
const ADAPTIVE_LOGO_SCALE = 0.46;

/** `logoScale` is the width of the logo as a fraction of `sizePx`. */
const ICONS = [
  { name: 'icon', sizePx: 1024, logoScale: 0.72, background: GRADIENT },
  { name: 'icon-dark', sizePx: 1024, logoScale: 0.72 },
  { name: 'splash-icon', sizePx: 576, logoScale: 1 },
  { name: 'adaptive-icon-background', sizePx: 432, logoScale: 0, background: GRADIENT },
  { name: 'adaptive-icon-foreground', sizePx: 432, logoScale: ADAPTIVE_LOGO_SCALE },
  {
    name: 'adaptive-icon-monochrome',
    sizePx: 432,
    logoScale: ADAPTIVE_LOGO_SCALE,
    logoSvg: MONOCHROME_LOGO_SVG,
  },
  { name: 'notification-icon', sizePx: 96, logoScale: 1, logoSvg: MONOCHROME_LOGO_SVG },
];

function buildIconHtml({ logoScale, logoSvg = LOGO_SVG, background = 'none' }) {
  return `<!doctype html>
    <style>
      body { display: grid; place-items: center; height: 100vh; margin: 0; background: ${background}; }
      body > svg { width: ${logoScale * 100}vw; }
    </style>
    <body>${logoSvg}</body>`;
}

async function renderIcons() {
  const browser = await chromium.launch({ executablePath: findChromium() });
  try {
    const page = await browser.newPage();
    for (const icon of ICONS) {
      await page.setViewportSize({ width: icon.sizePx, height: icon.sizePx });
      await page.setContent(buildIconHtml(icon));
      await page.screenshot({
        path: path.join(ASSETS_DIRECTORY, `${icon.name}.png`),
        omitBackground: true,
      });
    }
  } finally {
    await browser.close();
  }
}

renderIcons();
