import { WebView } from 'react-native-webview';

// WebView passes a URL outside the whitelist to the system browser instead of blocking it.
const ALL_ORIGINS = ['*'];
// On iOS, WebView warns when this prop's identity changes between renders.
const NO_DATA_DETECTORS = ['none'];
// The default white background would show in the dark theme until the document has loaded.
const WEB_VIEW_STYLE = { backgroundColor: 'transparent' };

function isInlineDocument(request) {
  return request.url === 'about:blank';
}

/** Shows a self-contained HTML document with JavaScript and navigation disabled. */
export function HtmlPreview({ html, accessibilityLabel, style }) {
  return (
    <WebView
      source={{ html }}
      accessibilityLabel={accessibilityLabel}
      style={WEB_VIEW_STYLE}
      containerStyle={style}
      javaScriptEnabled={false}
      originWhitelist={ALL_ORIGINS}
      onShouldStartLoadWithRequest={isInlineDocument}
      dataDetectorTypes={NO_DATA_DETECTORS}
      allowsLinkPreview={false}
      textZoom={100}
      incognito
    />
  );
}
