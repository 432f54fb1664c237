import { WebView } from 'react-native-webview';

// WebView passes a URL outside the whitelist to the system browser instead of blocking it.
const ALL_ORIGINS = ['*'];

function isInlineDocument(request) {
  return request.url === 'about:blank';
}

/** Shows a self-contained HTML document with JavaScript and navigation disabled. */
export function HtmlPreview({ html, accessibilityLabel, style }) {
  return (
    <WebView
      source={{ html }}
      accessibilityLabel={accessibilityLabel}
      containerStyle={style}
      javaScriptEnabled={false}
      originWhitelist={ALL_ORIGINS}
      onShouldStartLoadWithRequest={isInlineDocument}
      dataDetectorTypes={['none']}
      allowsLinkPreview={false}
      textZoom={100}
      incognito
    />
  );
}
