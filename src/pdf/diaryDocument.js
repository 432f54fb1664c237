import { formatMonth } from '../i18n/formatDate';
import { i18n } from '../i18n/i18n';
import { groupAdjacent } from '../utils/groupAdjacent';
import { joinWithDot } from '../utils/text';
import { createFileName } from './createFileName';
import { COVER_STYLES, renderCover } from './diaryCover';
import { ENTRY_STYLES } from './diaryEntryStyles';
import { html } from './html';
import { renderDiaryEntry } from './renderDiaryEntry';
import { renderDocument } from './renderDocument';

function renderEntries(entries, child) {
  return groupAdjacent(entries, (entry) => formatMonth(entry.date)).map(({ key, items }) =>
    items.map((entry, index) =>
      renderDiaryEntry({ entry, child, monthHeading: index === 0 ? key : null }),
    ),
  );
}

/**
 * Returns `{ html, fileName }` for one `part` of an export. `entries` are oldest first, and each
 * photo is `{ width, height, base64 }`, where `base64` is a JPEG, or null if the file is missing.
 */
export function createDiaryDocument({ child, entries, part, partCount }) {
  const { number, startDate, endDate } = part;
  const title = i18n.t('diaryDocument.title');
  const partLabel = partCount > 1 ? i18n.t('diaryDocument.part', { number, partCount }) : null;
  const rangeLabel = i18n.t('diaryDocument.fileNameRange', { startDate, endDate });

  return {
    fileName: createFileName([title, child.name, rangeLabel, partLabel]),
    html: renderDocument({
      title: joinWithDot([title, child.name, partLabel]),
      styles: [COVER_STYLES, ENTRY_STYLES],
      body: html`
        ${renderCover({ name: child.name, startDate, endDate, partLabel })}
        <main>${renderEntries(entries, child)}</main>
      `,
    }),
  };
}
