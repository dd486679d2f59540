import { View } from 'react-native';

export function HtmlView({ html, accessibilityLabel, style }) {
  return (
    <View style={[{ flex: 1 }, style]}>
      <iframe title={accessibilityLabel} sandbox="" srcDoc={html} style={{ flex: 1, border: 0 }} />
    </View>
  );
}
