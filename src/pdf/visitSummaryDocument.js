import { clsx } from 'clsx';

import { isGrowthCorrected } from '../domain/correctedAge';
import { formatAge, formatCorrectedAge } from '../i18n/formatAge';
import { formatDateAs, formatFullDate, formatTime } from '../i18n/formatDate';
import { i18n, localizeText } from '../i18n/i18n';
import { joinWithDot } from '../utils/text';
import { createFileName } from './createFileName';
import { estimateLineCount } from './estimateLineCount';
import { html, renderUserText } from './html';
import { renderDocument } from './renderDocument';
import { renderLogo } from './renderLogo';
import { GROWTH_STYLES, renderGrowthSection } from './visitSummaryGrowth';
import { LOG_STYLES, renderLogSection } from './visitSummaryLogs';
import { SUMMARY_STYLES } from './visitSummaryStyles';

/** Questions that need more lines are printed small and inline, so the summary fits two pages. */
const MAX_QUESTION_LINE_COUNT = 13;

function formatVisitDate({ state, date, appointmentAt }) {
  const fullDate = formatFullDate(date);
  if (state === 'done') {
    return fullDate;
  }
  return appointmentAt === null
    ? i18n.t('visitSummary.around', { date: fullDate })
    : i18n.t('visitSummary.appointment', { date: fullDate, time: formatTime(appointmentAt) });
}

function renderFact(label, values) {
  return html`
    <div>
      <p class="note">${label}</p>
      ${values.filter(Boolean).map((value) => html`<p class="fact-value">${value}</p>`)}
    </div>
  `;
}

function renderHeader({ child, today, visit }) {
  const { name, birthDate, expectedBirthDate } = child;
  const birthDetails = joinWithDot([
    i18n.t('visitSummary.born', { date: formatFullDate(birthDate) }),
    expectedBirthDate &&
      i18n.t('visitSummary.dueDate', { date: formatFullDate(expectedBirthDate) }),
  ]);
  const ages = [
    formatAge(birthDate, today),
    isGrowthCorrected(child, today) && formatCorrectedAge(expectedBirthDate, today),
  ];

  return html`
    <header>
      <div>
        <p class="document-title">${i18n.t('health.summary.title')}</p>
        <h1>${renderUserText(name)}</h1>
        <p>${birthDetails}</p>
      </div>
      ${renderLogo()}
    </header>
    <div class="facts columns">
      ${renderFact(i18n.t('visitSummary.ageOn', { date: formatFullDate(today) }), ages)}
      ${visit && renderFact(localizeText(visit.label), [formatVisitDate(visit)])}
    </div>
    <p class="note section-note">${i18n.t('visitSummary.disclaimer')}</p>
  `;
}

function renderQuestionSection({ visit }) {
  const questions = (visit?.questionsText ?? '').split('\n').filter((line) => line.trim());
  if (questions.length === 0) {
    return null;
  }
  const isCompact = estimateLineCount(visit.questionsText) > MAX_QUESTION_LINE_COUNT;
  return html`
    <section>
      <h2>${i18n.t('visitSummary.questions')}</h2>
      <ul class="${clsx('questions', isCompact && 'compact')}">
        ${questions.map((question) => html`<li>${renderUserText(question)}</li> `)}
      </ul>
    </section>
  `;
}

/** `items` is `[{ label, date }]`, where `label` is bundled text. */
function renderDatedList(title, items) {
  if (items.length === 0) {
    return null;
  }
  const rows = items.map(
    ({ label, date }) => html`
      <tr>
        <th scope="row">${localizeText(label)}</th>
        <td class="date">${formatDateAs(date, 'shortWithYear')}</td>
      </tr>
    `,
  );
  return html`
    <section>
      <h2>${title}</h2>
      <table>
        ${rows}
      </table>
    </section>
  `;
}

function renderDatedLists({ doses, skills }) {
  if (doses.length === 0 && skills.length === 0) {
    return null;
  }
  return html`
    <div class="columns unbreakable">
      ${renderDatedList(i18n.t('visitSummary.vaccines'), doses)}
      ${renderDatedList(i18n.t('visitSummary.skills'), skills)}
    </div>
  `;
}

/** Returns `{ html, fileName }` for the result of `buildVisitSummary`, without empty sections. */
export function createVisitSummaryDocument(summary) {
  const title = i18n.t('health.summary.title');
  const sections = [
    renderQuestionSection(summary),
    renderGrowthSection(summary),
    renderLogSection(summary),
    renderDatedLists(summary),
  ].filter(Boolean);
  const emptyMessage = html`<section>${i18n.t('visitSummary.empty')}</section>`;

  return {
    fileName: createFileName([title, summary.child.name, summary.today]),
    html: renderDocument({
      title: joinWithDot([title, summary.child.name]),
      styles: [SUMMARY_STYLES, GROWTH_STYLES, LOG_STYLES],
      body: [renderHeader(summary), sections.length > 0 ? sections : emptyMessage],
    }),
  };
}
