import { View } from 'react-native';

/** Stands in for src/services/HtmlPreview.js. The empty sandbox attribute disables scripts. */
export function BrowserHtmlPreview({ html, accessibilityLabel, style }) {
  return (
    <View style={[containerStyle, style]}>
      <iframe
        data-testid="html-preview"
        title={accessibilityLabel}
        srcDoc={html}
        sandbox=""
        style={frameStyle}
      />
    </View>
  );
}

// These match the defaults of react-native-webview.
const containerStyle = { flex: 1, overflow: 'hidden' };
const frameStyle = { flex: 1, width: '100%', border: 0 };
