import type { CSSProperties, ReactElement } from 'react';
import type { HtmlPreviewProps } from '../../src/services/device';

export function IframePreview({ html, accessibilityLabel }: HtmlPreviewProps): ReactElement {
  return <iframe title={accessibilityLabel} srcDoc={html} sandbox="" style={frameStyle} />;
}

// A WebView is opaque white in both colour schemes.
const frameStyle: CSSProperties = { flex: 1, width: '100%', border: 0, background: 'white' };
