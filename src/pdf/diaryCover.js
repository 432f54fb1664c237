import { clsx } from 'clsx';

import { formatFullDate } from '../i18n/formatDate';
import { i18n } from '../i18n/i18n';
import { countCodePoints } from '../utils/text';
import { css, html, renderUserText } from './html';
import { renderLogo } from './renderLogo';

const MAX_SHORT_NAME_LENGTH = 14;

// Lengths are in em, so the screen rule scales the whole cover with one font size.
export const COVER_STYLES = css`
  .cover {
    position: relative;
    /* Slightly shorter than the printable area, so that rounding cannot add a blank page. */
    aspect-ratio: 100 / 144;
    padding: 25% 8% 0;
    overflow: hidden;
    border-radius: 1.5em;
    background: linear-gradient(165deg, var(--gradientStart), var(--gradientMiddle) 70%);
    text-align: center;
    break-after: page;
  }
  .cover-title {
    font-size: 1.15em;
    font-weight: 600;
    letter-spacing: 0.1em;
    text-transform: uppercase;
    color: var(--diary);
  }
  .cover h1 {
    margin: 0.2em 0 0.3em;
    font: 4.75em / 1.15 var(--serif);
  }
  .cover .long-name {
    font-size: 3em;
  }
  .cover-detail {
    margin-top: 0.5em;
    font: italic 1.4em var(--serif);
    color: var(--textMuted);
  }
  .cover-hills {
    position: absolute;
    bottom: 0;
    left: 0;
    width: 100%;
  }
  .cover .logo {
    position: absolute;
    bottom: 9%;
    left: 31%;
    width: 38%;
  }
  @media screen {
    .cover {
      aspect-ratio: auto;
      margin-bottom: 24px;
      padding: 11% 5% 50%;
      font-size: 2.8vw;
    }
    .cover .logo {
      left: 35%;
      width: 30%;
    }
  }
`;

const HILLS = html`
  <svg class="cover-hills" viewBox="0 0 360 170" aria-hidden="true">
    <path d="M0 70C60 30 110 50 170 80S300 110 360 90V170H0Z" fill="var(--primary)" opacity="0.1" />
    <path d="M0 120C90 115 160 80 225 40S325 0 360 22V170H0Z" fill="var(--sleep)" opacity="0.14" />
    <path d="M0 116C70 96 150 88 220 94S320 108 360 104V170H0Z" fill="var(--growthTint)" />
  </svg>
`;

/** `partLabel` is null unless the export has several parts. */
export function renderCover({ name, startDate, endDate, partLabel }) {
  const dates = startDate === endDate ? [startDate] : [startDate, endDate];
  const isLongName = countCodePoints(name) > MAX_SHORT_NAME_LENGTH;

  return html`
    <header class="cover unbreakable">
      <p class="cover-title">${i18n.t('diaryDocument.title')}</p>
      <h1 class="${clsx(isLongName && 'long-name')}">${renderUserText(name)}</h1>
      <p class="cover-detail">${dates.map(formatFullDate).join(' – ')}</p>
      ${partLabel && html`<p class="cover-detail">${partLabel}</p>`} ${HILLS} ${renderLogo()}
    </header>
  `;
}
