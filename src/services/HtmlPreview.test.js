import { render, screen } from '@testing-library/react-native';

import { HtmlPreview } from './HtmlPreview';

jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

function renderWebView() {
  render(<HtmlPreview html="<p>Diary</p>" accessibilityLabel="Preview" />);
  return screen.getByLabelText('Preview');
}

it('shows the HTML without a base URL', () => {
  expect(renderWebView()).toHaveProp('source', { html: '<p>Diary</p>' });
});

it('disables JavaScript', () => {
  expect(renderWebView()).toHaveProp('javaScriptEnabled', false);
});

it('passes no URL to the system browser', () => {
  expect(renderWebView()).toHaveProp('originWhitelist', ['*']);
});

it.each([
  ['about:blank', true],
  ['https://example.com/', false],
  ['tel:113', false],
])('answers a request to load %s with %s', (url, expected) => {
  expect(renderWebView().props.onShouldStartLoadWithRequest({ url })).toBe(expected);
});
