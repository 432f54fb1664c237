import { css, html, renderParagraphs } from './html';

it.each([
  ['text', `<a href="x">'&`, '&lt;a href=&quot;x&quot;&gt;&#39;&amp;'],
  ['zero', 0, '0'],
  ['false', false, ''],
  ['null', null, ''],
  ['undefined', undefined, ''],
  ['an html template', html`<b>${'<'}</b>`, '<b>&lt;</b>'],
  [
    'a css template',
    css`
      ${"'Noto Serif'"}
    `,
    "'Noto Serif'",
  ],
  ['a nested array', ['<', [html`<br />`, null]], '&lt;<br />'],
])('interpolates %s', (_, value, expectedSource) => {
  expect(html`${value}`.source.trim()).toBe(expectedSource);
});

it.each([
  ['', []],
  ['One\nTwo', ['One\nTwo']],
  ['One\n\n  Two', ['One', '  Two']],
  ['One\n \n\n\nTwo', ['One', 'Two']],
])('renders %j as the paragraphs %j', (text, expectedParagraphs) => {
  const paragraphs = renderParagraphs(text).map(({ source }) => source.replace(/<[^>]*>/g, ''));

  expect(paragraphs).toEqual(expectedParagraphs);
});
