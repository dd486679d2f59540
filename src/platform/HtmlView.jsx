import { WebView } from 'react-native-webview';

import { links } from './links';

const DOCUMENT_URL_PATTERN = /^about:blank(#|$)/;
const EXTERNAL_URL_PATTERN = /^(https?|mailto|tel):/i;

// WebView passes a URL outside `originWhitelist` to the OS without calling `handleNavigation`.
const ALL_ORIGINS = ['*'];

/** Returns whether the web view may load `url`. Only the inline document qualifies. */
function handleNavigation({ url }) {
  if (EXTERNAL_URL_PATTERN.test(url)) {
    links.openUrl(url).catch((error) => console.warn(`Opening a link failed: ${error.message}`));
  }

  return DOCUMENT_URL_PATTERN.test(url);
}

/** Renders `html` with JavaScript off. Links open in the system's browser, mail app or dialler. */
export function HtmlView({ html, accessibilityLabel, style }) {
  return (
    <WebView
      source={{ html }}
      accessibilityLabel={accessibilityLabel}
      containerStyle={style}
      javaScriptEnabled={false}
      allowsLinkPreview={false}
      nestedScrollEnabled
      originWhitelist={ALL_ORIGINS}
      setSupportMultipleWindows={false}
      onShouldStartLoadWithRequest={handleNavigation}
    />
  );
}
