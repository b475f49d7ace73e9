import type { ReactElement } from 'react';
import { WebView } from 'react-native-webview';
import type { WebViewProps } from 'react-native-webview';
import type { HtmlPreviewProps } from '../device';

/** The URL under which a WebView loads inline HTML. */
const INLINE_DOCUMENT_URL = 'about:blank';

/** A constant, because the WebView warns when the identity of this prop changes. */
const DATA_DETECTOR_TYPES: WebViewProps['dataDetectorTypes'] = ['none'];

export function HtmlPreview({ html, accessibilityLabel }: HtmlPreviewProps): ReactElement {
  return (
    <WebView
      accessibilityLabel={accessibilityLabel}
      source={{ html }}
      javaScriptEnabled={false}
      // A URL outside the whitelist opens in the system browser without reaching the handler.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={({ url }) => url === INLINE_DOCUMENT_URL}
      dataDetectorTypes={DATA_DETECTOR_TYPES}
      allowsLinkPreview={false}
      setBuiltInZoomControls
      setDisplayZoomControls={false}
    />
  );
}
