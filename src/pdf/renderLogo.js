import { LOGO_STONES } from '../constants/logoStones';
import { html } from './html';

function renderStone({ fill, outline, highlight }) {
  return html`
    <path d="${outline}" fill="${fill}" />
    ${highlight && html`<path class="logo-highlight" d="${highlight}" />`}
  `;
}

export function renderLogo() {
  return html`
    <svg class="logo" viewBox="0 0 120 120" role="img" aria-label="Varde">
      <ellipse class="logo-shadow" cx="60" cy="113" rx="50" ry="5" />
      ${LOGO_STONES.map(renderStone)}
    </svg>
  `;
}
