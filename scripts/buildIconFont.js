// Writes the subset of Material Design Icons that assets/icon-font/names.json lists, and its glyph
// map. The complete font and map would add 1.6 MB to the app.

const fs = require('node:fs');
const path = require('node:path');
const subsetFont = require('subset-font');

const iconNames = require('../assets/icon-font/names.json');

const OUTPUT_DIRECTORY = path.join(__dirname, '../assets/icon-font');
const SOURCE_FONT_PATH = require.resolve('@mdi/font/fonts/materialdesignicons-webfont.ttf');
const STYLESHEET_PATH = require.resolve('@mdi/font/css/materialdesignicons.css');

function getCodePoint(stylesheet, iconName) {
  const match = stylesheet.match(String.raw`\.mdi-${iconName}::before {\s+content: "\\(\w+)"`);
  if (!match) {
    throw new Error(`Material Design Icons has no icon named "${iconName}"`);
  }
  return Number.parseInt(match[1], 16);
}

async function buildIconFont() {
  const stylesheet = fs.readFileSync(STYLESHEET_PATH, 'utf8');
  const glyphMap = Object.fromEntries(
    iconNames.map((iconName) => [iconName, getCodePoint(stylesheet, iconName)]),
  );
  const characters = String.fromCodePoint(...Object.values(glyphMap));

  fs.writeFileSync(
    path.join(OUTPUT_DIRECTORY, 'icons.ttf'),
    await subsetFont(fs.readFileSync(SOURCE_FONT_PATH), characters),
  );
  fs.writeFileSync(
    path.join(OUTPUT_DIRECTORY, 'glyphMap.json'),
    `${JSON.stringify(glyphMap, null, 2)}\n`,
  );
}

buildIconFont();
