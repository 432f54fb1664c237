import { clsx } from 'clsx';

import { MILESTONE_APPEARANCE } from '../constants/milestoneAppearance';
import { getMilestone } from '../domain/timeline';
import { formatAgeCaption } from '../i18n/formatAge';
import { formatFullDate } from '../i18n/formatDate';
import { formatEntryTitle } from '../i18n/formatEntryTitle';
import { i18n, localizeText } from '../i18n/i18n';
import { countCodePoints, joinWithDot } from '../utils/text';
import { html, renderParagraphs, renderUserText } from './html';
import { layOutPhotos } from './photoLayout';

/** The heading, a caption and one photo row together must be shorter than a page. */
const MAX_CAPTION_LENGTH = 200;
const MAX_CAPTION_LINE_COUNT = 3;

function isCaption(text) {
  return (
    countCodePoints(text) <= MAX_CAPTION_LENGTH && text.split('\n').length <= MAX_CAPTION_LINE_COUNT
  );
}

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

function renderMilestone(milestoneId) {
  const { accent } = MILESTONE_APPEARANCE[milestoneId];
  const style = `color: var(--${accent}); background: var(--${accent}Tint)`;
  const title = localizeText(getMilestone(milestoneId).title);
  return html`<span class="milestone" style="${style}">${title}</span>`;
}

function renderHeader({ entry, birthDate, monthHeading }) {
  const title = formatEntryTitle(entry);
  const date = formatFullDate(entry.date);
  return html`
    <header>
      ${monthHeading && html`<h2 class="month">${monthHeading}</h2>`}
      <h3>${renderUserText(title)}</h3>
      <p class="entry-details">
        ${joinWithDot([title !== date && date, formatAgeCaption(birthDate, entry.date)])}
        ${entry.milestoneId && renderMilestone(entry.milestoneId)}
      </p>
    </header>
  `;
}

/** `monthHeading` is null except for the first entry of a month. */
export function renderDiaryEntry({ entry, birthDate, monthHeading }) {
  const header = renderHeader({ entry, birthDate, monthHeading });
  const paragraphs = renderParagraphs(entry.body);
  const photoRows = layOutPhotos(entry.photos).map(renderPhotoRow);

  if (isCaption(entry.body)) {
    return html`
      <article class="entry">
        <div class="unbreakable">
          ${header}
          <div class="entry-text caption">${paragraphs}</div>
          ${photoRows[0]}
        </div>
        ${photoRows.slice(1)}
      </article>
    `;
  }
  return html`
    <article class="entry">
      <div class="unbreakable before-long-text">${header}</div>
      <div class="entry-text">${paragraphs}</div>
      ${photoRows}
    </article>
  `;
}
