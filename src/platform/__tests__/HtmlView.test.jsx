import { render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { HtmlView } from '../HtmlView';

jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

function renderWebView() {
  render(<HtmlView html="<h1>Spring offer</h1>" accessibilityLabel="Preview" />);
  return screen.getByLabelText('Preview');
}

beforeEach(() => {
  Linking.openURL.mockReset().mockResolvedValue();
});

test('renders the HTML with JavaScript off', () => {
  expect(renderWebView().props).toMatchObject({
    source: { html: '<h1>Spring offer</h1>' },
    javaScriptEnabled: false,
  });
});

test.each(['about:blank', 'about:blank#prices'])('loads the inline document at %s', (url) => {
  expect(renderWebView().props.onShouldStartLoadWithRequest({ url })).toBe(true);
});

test.each(['https://example.com/offer', 'mailto:sales@example.com', 'tel:+15550100'])(
  'opens %s outside the web view',
  (url) => {
    const shouldLoad = renderWebView().props.onShouldStartLoadWithRequest({ url });

    expect(shouldLoad).toBe(false);
    expect(Linking.openURL).toHaveBeenCalledWith(url);
  },
);

test.each(['file:///data/notes.txt', 'intent://scan', 'tercet://leads'])('blocks %s', (url) => {
  const shouldLoad = renderWebView().props.onShouldStartLoadWithRequest({ url });

  expect(shouldLoad).toBe(false);
  expect(Linking.openURL).not.toHaveBeenCalled();
});
