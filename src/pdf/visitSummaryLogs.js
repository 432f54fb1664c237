import { formatDateAs, formatTime, formatWeekday } from '../i18n/formatDate';
import { formatDuration } from '../i18n/formatDuration';
import { formatAmount } from '../i18n/formatLog';
import { i18n } from '../i18n/i18n';
import { css, html } from './html';

export const LOG_STYLES = css`
  @media screen {
    .log-table {
      overflow-x: auto;
      overflow-wrap: normal;
      font-size: 0.75rem;
    }
    .log-table :is(td, th + th) {
      padding-left: 3px;
      text-align: center;
    }
    .log-table :is(td, span) {
      white-space: nowrap;
    }
  }
`;

const COLUMNS = [
  { key: 'sleepMinutes', formatValue: formatDuration },
  { key: 'feedCount', formatValue: String },
  { key: 'durationMin', formatValue: formatDuration },
  { key: 'amountMl', formatValue: formatAmount },
];

function renderDayRow(day, columns) {
  const weekday = formatWeekday(day.date);
  const cells = columns.map(({ key, formatValue }) => (day[key] ? formatValue(day[key]) : '–'));

  return html`
    <tr>
      <th scope="row">${weekday} <span>${formatDateAs(day.date, 'short')}</span></th>
      ${cells.map((cell) => html`<td>${cell}</td>`)}
    </tr>
  `;
}

/** Leaves out each column without a value, and returns null if none remains. */
export function renderLogSection({ logs: { days, averageSleepMinutes }, now }) {
  const columns = COLUMNS.filter(({ key }) => days.some((day) => day[key]));
  if (columns.length === 0) {
    return null;
  }
  const headings = ['date', ...columns.map(({ key }) => key)].map(
    (key) => html`<th scope="col" class="note">${i18n.t(`visitSummary.columns.${key}`)}</th>`,
  );
  const average =
    averageSleepMinutes !== null &&
    i18n.t('visitSummary.sleepAverage', { duration: formatDuration(averageSleepMinutes) });

  return html`
    <section class="unbreakable">
      <h2>${i18n.t('visitSummary.logs')}</h2>
      <div class="log-table">
        <table>
          <tr>
            ${headings}
          </tr>
          ${days.map((day) => renderDayRow(day, columns))}
        </table>
      </div>
      <p class="note section-note">
        ${average} ${i18n.t('visitSummary.logsNote', { time: formatTime(now) })}
      </p>
    </section>
  `;
}
