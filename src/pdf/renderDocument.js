import { COLORS, HIGHLIGHT_COLOR, ON_SWATCH_COLOR, SPACING } from '../constants/theme';
import { i18n } from '../i18n/i18n';
import { css, html } from './html';

const ROOT_FONT_SIZE_PX = 16;

/** Declares each theme colour as a custom property of the same name, such as --textMuted. */
function declareColors(colorScheme) {
  return Object.entries(COLORS[colorScheme])
    .map(([name, color]) => `--${name}: ${color};`)
    .join('');
}

// The print renderers cannot load the app's fonts or any URL.
const BASE_STYLES = css`
  :root {
    ${declareColors('light')}
    --sansSerif: Helvetica, Roboto, sans-serif;
    --serif: Palatino, 'Noto Serif', Georgia, serif;
    font: ${ROOT_FONT_SIZE_PX}px / 1.45 var(--sansSerif);
    color: var(--text);
    overflow-wrap: anywhere;
    -webkit-text-size-adjust: 100%;
    -webkit-print-color-adjust: exact;
    print-color-adjust: exact;
  }
  * {
    box-sizing: border-box;
    margin: 0;
    padding: 0;
  }
  svg {
    display: block;
  }
  .user-text {
    white-space: pre-wrap;
  }
  .unbreakable {
    break-inside: avoid;
  }
  .logo-shadow {
    fill: ${ON_SWATCH_COLOR};
    opacity: 0.1;
  }
  .logo-highlight {
    fill: none;
    stroke: ${HIGHLIGHT_COLOR};
    stroke-width: 3;
    stroke-linecap: round;
    opacity: 0.55;
  }
`;

/** Returns the source of a self-contained HTML document in the light colours. */
export function renderDocument({ title, styles, body }) {
  return html`<!doctype html>
    <html lang="${i18n.language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta
          http-equiv="Content-Security-Policy"
          content="default-src 'none'; img-src data:; style-src 'unsafe-inline'"
        />
        <title>${title}</title>
        <style>
          ${[BASE_STYLES, styles]}
        </style>
      </head>
      <body>
        ${body}
      </body>
    </html>`.source;
}

/** Returns a copy of the document `source` in the app's theme and text size, for the screen only. */
export function addPreviewStyles(source, { colorScheme, fontScale }) {
  const styles = css`
    :root {
      ${declareColors(colorScheme)}
      color-scheme: ${colorScheme};
      font-size: ${ROOT_FONT_SIZE_PX * fontScale}px;
      background: var(--surface);
    }
    body {
      padding: ${SPACING.lg}px;
    }
  `;
  return source.replace('</head>', `<style>${styles.source}</style></head>`);
}
