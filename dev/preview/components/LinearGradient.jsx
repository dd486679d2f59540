import { View } from 'react-native';

function buildCssGradient({ colors, locations, start = { x: 0.5, y: 0 }, end = { x: 0.5, y: 1 } }) {
  const angle = Math.atan2(end.x - start.x, start.y - end.y);
  const stops = colors.map((color, index) =>
    locations ? `${color} ${locations[index] * 100}%` : color,
  );
  return `linear-gradient(${angle}rad, ${stops.join()})`;
}

export function LinearGradient({ style, children, ...gradient }) {
  return <View style={[style, { backgroundImage: buildCssGradient(gradient) }]}>{children}</View>;
}

/** Supports a LinearGradient as `maskElement`. */
export function MaskedView({ maskElement, style, children }) {
  return (
    <View style={[style, { maskImage: buildCssGradient(maskElement.props) }]}>{children}</View>
  );
}
