import { render, screen } from '@testing-library/react-native';
import { HtmlPreview } from './HtmlPreview';

jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

function renderWebViewProps() {
  render(<HtmlPreview html="<h1>Invoice</h1>" accessibilityLabel="Invoice preview" />);
  return screen.getByLabelText('Invoice preview').props;
}

test('shows the HTML with JavaScript disabled', () => {
  expect(renderWebViewProps()).toMatchObject({
    source: { html: '<h1>Invoice</h1>' },
    javaScriptEnabled: false,
  });
});

test.each([
  ['about:blank', true],
  ['https://example.com/', false],
  ['tel:5550100', false],
])('answers a request to load %s with %s', (url, expected) => {
  expect(renderWebViewProps().onShouldStartLoadWithRequest({ url })).toBe(expected);
});
