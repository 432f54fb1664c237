import escapeHtml from 'escape-html';

/** Holds its text in chunks, so that nesting templates does not copy megabytes of photo data. */
class Markup {
  constructor(chunks) {
    this.chunks = chunks;
  }

  get source() {
    return this.chunks.join('');
  }
}

function toChunks(value) {
  if (value instanceof Markup) {
    return value.chunks;
  }
  if (Array.isArray(value)) {
    return value.flatMap(toChunks);
  }
  return value === false ? [] : [escapeHtml(value ?? '')];
}

/**
 * A template tag that escapes every value except the result of another `html` or `css` template.
 * As in JSX, an array is concatenated, and false, null and undefined render nothing.
 */
export function html(strings, ...values) {
  return new Markup(strings.flatMap((string, index) => [string, ...toChunks(values[index])]));
}

/** A template tag for style sheets. Its values are not escaped, so they must not be user text. */
export function css(strings, ...values) {
  return new Markup([String.raw(strings, ...values)]);
}

/** Renders what the parent typed with its spaces, line breaks and own writing direction. */
export function renderUserText(text) {
  return html`<span class="user-text" dir="auto">${text}</span>`;
}

/** Any run of blank lines is one paragraph break, so blank lines cannot fill a page. */
export function renderParagraphs(text) {
  return text
    .split(/\n\s*\n/)
    .filter(Boolean)
    .map((paragraph) => html`<p>${renderUserText(paragraph)}</p>`);
}
