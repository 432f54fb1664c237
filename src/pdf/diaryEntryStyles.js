import { css } from './html';

export const ENTRY_STYLES = css`
  .entry + .entry {
    margin-top: 2.25rem;
  }
  .entry header {
    text-align: center;
  }
  /* WebKit ignores break-after: avoid. This keeps room for three lines of text under a heading. */
  .before-long-text {
    padding-bottom: 6rem;
    margin-bottom: -6rem;
  }
  .month {
    display: flex;
    align-items: center;
    gap: 1rem;
    margin-bottom: 1.1rem;
    font: italic 1.15rem var(--serif);
    color: var(--diary);
  }
  .month::before,
  .month::after {
    content: '';
    flex: 1;
    border-top: 1px solid;
    opacity: 0.3;
  }
  .entry-details {
    font-size: 0.78rem;
    color: var(--textMuted);
  }
  .milestone {
    display: inline-block;
    margin: 0.1rem 0.4rem;
    padding: 0.1rem 0.6rem;
    border-radius: 1rem;
    font-weight: 600;
  }
  .entry h3 {
    margin-bottom: 0.2rem;
    font: 1.6rem / 1.25 var(--serif);
  }
  .entry-text {
    margin: 0 7%;
    font: 1rem / 1.55 var(--serif);
  }
  .entry-text p {
    margin-top: 0.6rem;
  }
  .caption {
    text-align: center;
    text-wrap: balance;
  }
  .photo-row {
    position: relative;
    width: var(--rowWidth);
    margin: 1.2% auto 0;
  }
  .first-row {
    margin-top: 0.8rem;
  }
  .photo {
    position: absolute;
    border-radius: 6px;
  }
  .missing-photo {
    display: flex;
    align-items: center;
    justify-content: center;
    overflow: hidden;
    border: 1px dashed var(--outline);
    background: var(--adviceSurface);
    font-size: 12px;
    text-align: center;
    color: var(--textMuted);
  }
  @media screen {
    /* A phone is half as wide as the page. */
    .photo-row {
      width: min(100%, 2 * var(--rowWidth));
    }
    .entry h3 {
      font-size: 1.4rem;
    }
    .entry-text {
      margin: 0;
    }
  }
`;
