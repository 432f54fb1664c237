import { clsx } from 'clsx';

import { MILESTONE_APPEARANCE } from '../constants/milestoneAppearance';
import {
  formatEntryDateAndAge,
  formatEntryMilestone,
  formatEntryTitle,
} from '../i18n/formatDiaryEntry';
import { i18n } from '../i18n/i18n';
import { estimateLineCount } from './estimateLineCount';
import { html, renderParagraphs, renderUserText } from './html';
import { layOutPhotos } from './photoLayout';

/** A text of up to this many lines stays on one page with its heading and first photo row. */
const MAX_UNBREAKABLE_LINE_COUNT = 8;
/** A text of up to this many lines is centred. */
const MAX_CAPTION_LINE_COUNT = 3;

function formatPercent(fraction) {
  return `${(fraction * 100).toFixed(2)}%`;
}

function renderFrame({ photo, left, top, width, height }, row) {
  const style = [
    `left: ${formatPercent(left / row.width)}`,
    `top: ${formatPercent(top / row.height)}`,
    `width: ${formatPercent(width / row.width)}`,
    `height: ${formatPercent(height / row.height)}`,
  ].join('; ');

  if (photo.base64 === null) {
    const label = i18n.t('diaryDocument.missingPhoto');
    return html`<div class="photo missing-photo" style="${style}">${label}</div>`;
  }
  return html`<img
    class="photo"
    style="${style}"
    alt="${i18n.t('diaryDocument.photo')}"
    src="data:image/jpeg;base64,${photo.base64}"
  />`;
}

function renderPhotoRow(row, rowIndex) {
  return html`
    <div
      class="${clsx('photo-row', 'unbreakable', rowIndex === 0 && 'first-row')}"
      style="--rowWidth: ${formatPercent(row.width)}; aspect-ratio: ${row.width / row.height}"
    >
      ${row.frames.map((frame) => renderFrame(frame, row))}
    </div>
  `;
}

function renderMilestone(entry) {
  const { accent } = MILESTONE_APPEARANCE[entry.milestoneId];
  const style = `color: var(--${accent}); background: var(--${accent}Tint)`;
  return html`<span class="milestone" style="${style}">${formatEntryMilestone(entry)}</span>`;
}

function renderHeader({ entry, child, monthHeading }) {
  return html`
    <header>
      ${monthHeading && html`<h2 class="month">${monthHeading}</h2>`}
      <h3>${renderUserText(formatEntryTitle(entry))}</h3>
      <p class="entry-details">
        ${formatEntryDateAndAge(entry, child)} ${entry.milestoneId && renderMilestone(entry)}
      </p>
    </header>
  `;
}

/** `monthHeading` is null except for the first entry of a month. */
export function renderDiaryEntry({ entry, child, monthHeading }) {
  const header = renderHeader({ entry, child, monthHeading });
  const lineCount = estimateLineCount(entry.body);
  const textClassName = clsx('entry-text', lineCount <= MAX_CAPTION_LINE_COUNT && 'caption');
  const text = html`<div class="${textClassName}">${renderParagraphs(entry.body)}</div>`;
  const photoRows = layOutPhotos(entry.photos).map(renderPhotoRow);

  if (lineCount <= MAX_UNBREAKABLE_LINE_COUNT) {
    return html`
      <article class="entry">
        <div class="unbreakable">${header} ${text} ${photoRows[0]}</div>
        ${photoRows.slice(1)}
      </article>
    `;
  }
  return html`
    <article class="entry">
      <div class="unbreakable before-long-text">${header}</div>
      ${text} ${photoRows}
    </article>
  `;
}
