import { css } from './html';

export const SUMMARY_STYLES = css`
  body {
    font-size: 0.82rem;
  }
  header {
    display: flex;
    align-items: center;
    justify-content: space-between;
    gap: 12px;
  }
  .logo {
    flex: none;
    width: 64px;
  }
  .document-title {
    font-size: 0.75rem;
    font-weight: 600;
    letter-spacing: 0.06em;
    text-transform: uppercase;
    color: var(--primary);
  }
  h1 {
    font-size: 1.6rem;
    line-height: 1.25;
  }
  h2 {
    margin-bottom: 0.35rem;
    padding-bottom: 0.2rem;
    border-bottom: 2px solid var(--primaryTint);
    font-size: 1rem;
    color: var(--primary);
  }
  section {
    padding-top: 1.2rem;
  }
  .columns {
    display: flex;
    column-gap: 1.75rem;
  }
  .columns > * {
    flex: 1;
  }
  .facts {
    row-gap: 0.5rem;
    margin-top: 0.75rem;
    padding: 10px 14px;
    border-radius: 12px;
    background: var(--primaryTint);
  }
  .fact-value {
    font-size: 0.9rem;
    font-weight: 600;
  }
  .note {
    font-size: 0.75rem;
    color: var(--textMuted);
  }
  .section-note {
    margin-top: 0.4rem;
  }
  .questions {
    list-style: none;
    font-size: 0.9rem;
  }
  .questions li {
    position: relative;
    margin-top: 0.25rem;
    padding-left: 1.3em;
  }
  /* A box to tick during the visit. */
  .questions li::before {
    content: '';
    position: absolute;
    top: 0.25em;
    left: 0;
    width: 0.7em;
    height: 0.7em;
    border: 1px solid var(--outline);
    border-radius: 0.2em;
  }
  table {
    width: 100%;
    border-collapse: collapse;
  }
  th,
  td {
    padding: 0.18rem 0 0.18rem 6px;
    border-bottom: 1px solid var(--divider);
    font-weight: normal;
    text-align: right;
    vertical-align: top;
  }
  th:first-child {
    padding-left: 0;
    text-align: left;
  }
  .date {
    white-space: nowrap;
    color: var(--textMuted);
  }
  @media print {
    .questions.compact {
      font-size: 0.75rem;
      line-height: 1.3;
    }
    .questions.compact li {
      display: inline;
      margin-right: 0.3em;
    }
  }
  @media screen {
    body {
      font-size: 0.9rem;
    }
    h1 {
      font-size: 1.25rem;
    }
    .columns {
      flex-direction: column;
    }
  }
`;
